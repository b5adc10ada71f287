import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { MINUTE_MS, type Instant } from '@eighth-mile/core';
import { openCatalog } from '../catalog/database';
import { createApp, type AppOptions } from './api/app';
import { logFault } from './api/errors';
import { apiRoutes } from './api/routes';
import { marketOf } from './served-market';

export interface ServerOptions extends AppOptions {
  /** The database to serve at a given time: the sample market is a new file each day. */
  fileAt: (now: Instant) => string;
  host: string;
  port: number;
  clock: () => Instant;
}

export interface RunningServer {
  url: string;
  port: number;
  close(): Promise<void>;
}

const LOOK_FOR_CHANGES_MS = 500;
const FINISH_REQUESTS_MS = 3000;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { fileAt, host, clock, log } = options;
  let market = marketOf(openCatalog(fileAt(clock())));
  const server = createServer(
    createApp(
      apiRoutes(() => market, clock),
      () => market.sample,
      options,
    ),
  );
  market.index.at(clock());
  await once(server.listen(options.port, host), 'listening');

  // One store a turn, so that requests get in between and seldom find any rebuilding left to wait for.
  const keepFresh = (): void => {
    let waitMs = LOOK_FOR_CHANGES_MS;
    try {
      const file = fileAt(clock());
      if (file !== market.db.name) {
        const outdated = market;
        market = marketOf(openCatalog(file));
        outdated.db.close();
      }
      if (!market.index.catchUp(clock(), 1)) waitMs = 0;
    } catch (error) {
      logFault(log, error, 'Loading new prices');
      // A failing sample build holds up every request for as long as it tries.
      waitMs = MINUTE_MS;
    }
    timer = setTimeout(keepFresh, waitMs);
  };
  let timer = setTimeout(keepFresh, LOOK_FOR_CHANGES_MS);

  const { port } = server.address() as AddressInfo;
  return {
    port,
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    async close() {
      clearTimeout(timer);
      const cutOff = setTimeout(() => server.closeAllConnections(), FINISH_REQUESTS_MS);
      await once(server.close(), 'close');
      clearTimeout(cutOff);
      market.db.close();
    },
  };
}
