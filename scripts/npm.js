// These scripts run before anything is installed, so they use only Node.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

/**
 * Runs Node, and ends this script too if that fails.
 * @param {string[]} args
 * @returns {void}
 */
export function node(...args) {
  const { status } = spawnSync(process.execPath, args, { stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * @param {string[]} args
 * @returns {void}
 */
export function npm(...args) {
  if (!process.env.npm_execpath) throw new Error('Run this script through npm');
  node(process.env.npm_execpath, ...args);
}

/** @returns {void} */
export function installIfNeeded() {
  const installedAt = statSync('node_modules/.package-lock.json', { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if (installedAt >= statSync('package-lock.json').mtimeMs) return;
  console.log('Installing packages. The first time takes a few minutes…');
  npm('ci', '--include=dev');
}
