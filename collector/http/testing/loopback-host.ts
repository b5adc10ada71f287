import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Heard {
  url: string;
  method: string;
  headers: IncomingHttpHeaders;
  body: string;
  at: number;
}

export const CHALLENGE_PAGE = '<!DOCTYPE html><html><head><title>Just a moment...</title></head></html>';

/** A server on a port of its own, which makes it a host of its own. It has no robots.txt unless given one. */
export async function startHost(
  answer: (heard: Heard, response: ServerResponse) => unknown,
  robots: string | ((response: ServerResponse) => unknown) = (response) => response.writeHead(404).end(),
) {
  const heard: Heard[] = [];
  const server = createServer(async (request, response) => {
    const { url = '', method = '', headers } = request;
    const at = Date.now();
    const body = await text(request).catch(() => null);
    if (body === null) return;
    heard.push({ url, method, headers, body, at });
    if (url !== '/robots.txt') answer(heard.at(-1)!, response);
    else if (typeof robots === 'string') response.end(robots);
    else robots(response);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  server.on('connection', (socket) => socket.unref());
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    heard,
    paths: () => heard.map(({ url }) => url),
    close: () => server.close().closeAllConnections(),
  };
}

export function replyForever(response: ServerResponse): void {
  const pour = () => response.write(' '.repeat(2 ** 17));
  response.on('drain', pour);
  pour();
}
