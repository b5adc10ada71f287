import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { HOUR_MS, lookUpZip } from '@eighth-mile/core';
import { scratchFile } from '../catalog/testing/scratch';
import { item, openShop } from '../catalog/testing/shop';
import { COMMAND, runCommand, startServeCommand } from './testing/command';

const shop = openShop();
const db = ['--db', shop.file];
shop.apply('a', Date.now() - HOUR_MS, [
  item('Soap', 20, { brand: 'Fern\u001b[2Jway\u009b31m', deal: 'Ask \u001b]0;us\u0007 about it' }),
  item('Runtz', 25),
  item('Promo Kush', 0.01),
]);

const asked = (...args: string[]) =>
  JSON.parse(runCommand('ask', 'cheapest eighth', '--zip', '48226', '--json', ...args).stdout);

test('ask, and a backup taken while serving, give what the server gives; SIGTERM stops it cleanly', async (t) => {
  const server = await startServeCommand(...db);
  t.after(server.stop);
  shop.apply('b', Date.now() - HOUR_MS, [item('Gelato', 15)]);
  const body = JSON.stringify({ ...lookUpZip('48226').found, radiusMi: 10, text: 'cheapest eighth' });
  const served = await (await fetch(`${server.url}/ask`, { method: 'POST', body })).json();
  assert.deepEqual(
    served.results.map(({ listing }) => listing.priceCents),
    [1500, 2000, 2500],
  );

  const copy = scratchFile('copy.db');
  assert.equal(runCommand('backup', copy, ...db).status, 0);
  assert.deepEqual([asked(...db), asked('--db', copy)], [served, served]);
  assert.deepEqual(await server.stop(), [0, null]);
});

test('export says which listings are ranked, and no output holds a control character', () => {
  const exported = runCommand('export', ...db).stdout;
  const lines = exported
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual(
    lines.filter(({ ranked }) => !ranked).map(({ listing }) => listing.sourceId),
    ['Promo Kush'],
  );
  const answer = runCommand('ask', 'soap', '--zip', '48226', ...db).stdout;
  assert.match(answer, /\$20\.00 \(estimate with tax: \$23\.32\) · 3\.5g · Soap/);
  assert.doesNotMatch((exported + answer).replaceAll('\n', ''), /\p{Cc}/u);
});

test('a failure is one line and exit code 1', () => {
  const missing = scratchFile('missing.db');
  for (const [args, message] of [
    [['ask', 'kush', '--zip', '60601', ...db], /Michigan ZIP only/],
    [['ask', '???', '--zip', '48226', ...db], /Try rephrasing/],
    [['collect', '--db', missing], /no database at/],
    [['stores', 'remove', 'gratiot', '--db', missing], /no database at/],
    [['export', '--db', missing], /no database at/],
    [['backup', shop.file, ...db], /already exists/],
    [['backup', `${missing}/copy.db`, ...db], /Cannot back up to .*copy\.db: .*existing folder/],
    [['serve', '--port', 'eighty', ...db], /whole number/],
    [['serve', '--port', '0', '--trust-proxy', 'nobody', ...db], /nobody/],
    [['exprot'], /unknown command/],
  ] as const) {
    const { status, stdout, stderr } = runCommand(...args);
    assert.deepEqual([status, stdout, stderr.trim().split('\n').length], [1, '', 1], args.join(' '));
    assert.match(stderr, message);
  }
  assert.equal(existsSync(missing), false);
});

test('a user with no home needs only to name the database', () => {
  const noHome =
    'data:text/javascript,import os from "node:os"; os.homedir = () => { throw new Error("ENOENT") }';
  const status = (...args: string[]) =>
    spawnSync(process.execPath, ['--import', noHome, ...COMMAND, 'status', ...args], {
      encoding: 'utf8',
      env: { ...process.env, EIGHTH_MILE_DB: undefined },
    });
  assert.match(status(...db).stdout, /stores priced/);
  assert.match(status().stderr, /^error: required option '--db <file>' not specified\n$/);
});
