import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { installIfNeeded, node, npm } from './npm.js';

/**
 * Node 20's test runner takes no patterns.
 * @param {string[]} folders
 * @returns {string[]}
 */
function testsIn(...folders) {
  return folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.test.ts'))
      .map((file) => join(folder, file)),
  );
}

const runner = ['--import', 'tsx', '--test', '--test-reporter=spec'];

installIfNeeded();
if (process.argv.includes('--browser')) {
  npm('run', '--silent', 'build');
  node(...runner, '--test-concurrency=1', ...testsIn('browser-tests'));
} else {
  node(...runner, ...testsIn('core/src', 'catalog', 'collector', 'server'));
  npm('test', '--workspace', 'mobile');
}
