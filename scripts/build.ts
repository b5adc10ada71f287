// Makes dist/: the command as one file, and the browser app that it serves.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { buildSync } from 'esbuild';
import { dependencies } from '../package.json';

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|testing|.*\.test\.tsx?)$/;
const FINGERPRINT_FILE = 'node_modules/.cache/eighth-mile/web-sources';

function sourcesIn(path: string): string[] {
  if (NOT_SOURCE.test(basename(path))) return [];
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap((name) => sourcesIn(join(path, name)))
    : [path];
}

function exportBrowserApp(): void {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', 'core', 'mobile'].flatMap(sourcesIn))
    hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const built = existsSync('dist/web/index.html') && existsSync(FINGERPRINT_FILE);
  if (built && readFileSync(FINGERPRINT_FILE, 'utf8') === fingerprint) return;

  console.error('Building the browser app…');
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', 'dist/web'], {
    cwd: 'mobile',
    // `npm pack` keeps standard output for the tarball's name.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EIGHTH_MILE_WEB_BASE: '/app', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
  rmSync('dist/web', { recursive: true, force: true });
  renameSync('mobile/dist/web', 'dist/web');
  mkdirSync(join(FINGERPRINT_FILE, '..'), { recursive: true });
  writeFileSync(FINGERPRINT_FILE, fingerprint);
}

buildSync({
  entryPoints: ['server/cli.ts'],
  outfile: 'dist/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
});
exportBrowserApp();
