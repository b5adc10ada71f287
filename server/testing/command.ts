import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export const COMMAND = ['--import', 'tsx', join(import.meta.dirname, '../cli.ts')];

export function runCommand(...args: string[]) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [...COMMAND, ...args], { encoding: 'utf8' });
  return { status, stdout, stderr };
}

/** Starts a program, and waits for the line with the server's address. `stop` gives its exit code and signal. */
export async function startListening(program: string, args: string[]) {
  const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const ended = once(child, 'exit');
  const [line] = await Promise.race([once(createInterface(child.stdout), 'line'), ended]);
  const url = /http:\/\/[\d.:]+/.exec(String(line))?.[0];
  if (!url) throw new Error(`${args.join(' ')} did not start`);
  return { url, pid: child.pid!, stop: () => (child.kill('SIGTERM'), ended) };
}

export function startServeCommand(...args: string[]) {
  return startListening(process.execPath, [...COMMAND, 'serve', '--port', '0', ...args]);
}
