import { parseArgs } from 'node:util';
import { installIfNeeded, npm } from './npm.js';

installIfNeeded();
npm('run', '--silent', 'build');

const { port = '8420' } = parseArgs({ options: { port: { type: 'string' } }, strict: false }).values;
console.log(`
To open the phone app against this server, with the phone on the same network:
  npm start -- --host 0.0.0.0 --port ${port}
  EXPO_PUBLIC_API_URL=http://THIS-COMPUTER'S-ADDRESS:${port} npm start -w mobile
`);

// In this process, so that a signal to this script reaches the server.
process.argv.splice(2, 0, 'serve', '--sample-if-empty');
await import(new URL('../dist/cli.js', import.meta.url).href);
