import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const root = mkdtempSync(join(tmpdir(), 'eighth-mile-'));
process.on('exit', () => rmSync(root, { recursive: true, force: true }));

/** A path in a new folder that goes when the process ends. */
export function scratchFile(name: string): string {
  return join(mkdtempSync(join(root, 'test-')), name);
}
