import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { WEB_ROOT } from './testing/harness';

const page = readFileSync(join(WEB_ROOT, 'index.html'), 'utf8');
const scripts = [...page.matchAll(/<script src="\/app\/([^"]+)"/g)].map(([, path]) =>
  readFileSync(join(WEB_ROOT, path), 'utf8'),
);

test('the JavaScript that the page starts with is under 1 MB gzipped', (t) => {
  const bytes = scripts.reduce((sum, script) => sum + gzipSync(script).length, 0);
  t.diagnostic(`${bytes} bytes`);
  assert.ok(bytes > 0 && bytes < 1_000_000, `${bytes} bytes`);
});

test('the fixture stores are not shipped', () => {
  const [{ name }] = JSON.parse(
    readFileSync(join(import.meta.dirname, '../mobile/testing/market.json'), 'utf8'),
  );
  assert.ok(scripts.join().includes('No deals in range today.'));
  assert.ok(!scripts.join().includes(name));
});
