import type { Input } from '../input';

/** A string is the file's text; anything else is saved as JSON. */
export function saved(content: unknown, name = 'file'): Input {
  return { name, bytes: Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)) };
}
