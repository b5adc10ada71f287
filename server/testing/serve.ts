import { resolve } from 'node:path';
import { pino } from 'pino';
import { scratchFile } from '../../catalog/testing/scratch';
import { buildSampleMarket } from '../../collector/sample';
import { startServer, type RunningServer, type ServerOptions } from '../start-server';

export type TestServer = RunningServer;

/** The real server on a free loopback port. */
export function serve(file: string, options: Partial<ServerOptions> = {}): Promise<TestServer> {
  return startServer({
    fileAt: () => file,
    host: '127.0.0.1',
    port: 0,
    clock: Date.now,
    rateLimit: 1e6,
    webRoot: resolve(process.env.EIGHTH_MILE_WEB_ROOT ?? 'dist/web'),
    log: pino(process.stderr),
    ...options,
  });
}

export function sampleMarketFile(options: Partial<Parameters<typeof buildSampleMarket>[1]> = {}): string {
  const file = scratchFile('sample.db');
  buildSampleMarket(file, { now: Date.now(), ...options });
  return file;
}
