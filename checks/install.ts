// Installs the package outside the checkout, from a tarball and from a git URL, and starts it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { lookUpZip, type AskReply } from '@eighth-mile/core';
import { scratchFile } from '../catalog/testing/scratch';
import { startListening } from '../server/testing/command';

const npm = (cwd: string, ...args: string[]): void =>
  void execFileSync('npm', args, { cwd, stdio: ['ignore', 'ignore', 'inherit'] });

async function checkServed(url: string): Promise<void> {
  const body = JSON.stringify({ ...lookUpZip('48226').found, radiusMi: 10, text: 'cheapest 1/8th today' });
  const reply = (await (await fetch(`${url}/ask`, { method: 'POST', body })).json()) as AskReply;
  assert.deepEqual(
    [reply.sample, reply.results.map(({ listing }) => listing.size)],
    [true, ['3.5g', '3.5g', '3.5g']],
  );

  const entry = /src="(\/app\/[^"]*entry[^"]*\.js)"/.exec(await (await fetch(url)).text())?.[1];
  const script = await fetch(`${url}${entry}`, { headers: { 'accept-encoding': 'gzip' } });
  assert.equal(script.headers.get('content-encoding'), 'gzip');
  assert.match(script.headers.get('cache-control') ?? '', /immutable/);
  const code = await script.text();
  const font = /"(\/app\/assets\/[^"]+\.ttf)"/.exec(code)?.[1];
  assert.equal(
    (await fetch(`${url}${font}`, { method: 'HEAD' })).status,
    200,
    `The font ${font} is not served`,
  );
}

async function checkInstall(source: string): Promise<void> {
  console.log(`Installing ${source}`);
  const manifest = scratchFile('package.json');
  const folder = dirname(manifest);
  writeFileSync(manifest, '{}');
  npm(folder, 'install', source);

  const command = join(folder, 'node_modules/.bin/eighth-mile');
  const args = ['serve', '--sample', '--port', '0', '--db', join(folder, 'prices.db')];
  const server = await startListening(command, args);
  try {
    await checkServed(server.url);
  } finally {
    assert.deepEqual(await server.stop(), [0, null]);
  }
  console.log('  it served the API and the browser app, and stopped cleanly');
}

const packed = dirname(scratchFile('tarball'));
npm('.', 'pack', '--pack-destination', packed);
await checkInstall(join(packed, readdirSync(packed).join()));
await checkInstall(`git+${pathToFileURL('.').href}`);
