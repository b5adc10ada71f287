import { setTimeout as sleep } from 'node:timers/promises';
import robotsParser from 'robots-parser';
import type { HostWaits } from '../../catalog/host-waits';
import { quoted } from '../files/input';
import { RefusedError, type ProviderRequest, type Requester } from '../providers/provider';
import { messageOf } from '../providers/replies';
import { ConnectionError, exchange, isChallenge, isSuccess, type HttpReply } from './exchange';
import { HostQueue } from './host-queue';
import { isThisMachine, userAgentFor, USUAL_MANNERS, type Manners } from './manners';

const REFUSALS = [401, 403, 406, 451];
const PASSING_FAULTS = [408, 429, 500, 502, 503, 504];
const REDIRECTS = [301, 302, 303, 307, 308];
const MAX_REDIRECTS = 5;

type Robots = ReturnType<typeof robotsParser>;

export interface GuestOptions {
  /** How a host's owner can reach the operator. Without it only this machine is asked. */
  contact?: string;
  manners?: Partial<Manners>;
  signal?: AbortSignal;
}

function redirected(request: ProviderRequest, { status, headers }: HttpReply): ProviderRequest {
  const from = new URL(request.url);
  const to = headers.location ? URL.parse(headers.location, request.url) : null;
  if (!to) throw new Error(`${from.host} redirects to no address`);
  if (to.host !== from.host)
    throw new Error(`${from.host} redirects to another host, ${quoted(to.host)}, which is not followed`);
  if (to.protocol !== from.protocol && to.protocol !== 'https:')
    throw new Error(`${from.host} redirects away from HTTPS, which is not followed`);
  return { ...request, url: to.href, json: status === 303 ? undefined : request.json };
}

function describeStatus(host: string, { status, headers, body }: HttpReply): string {
  const explains = body.length > 0 && headers['content-type']?.includes('json');
  return `${host} answered HTTP ${status}${explains ? `: ${quoted(body.toString())}` : ''}`;
}

/** Makes one run's requests as a good guest: named, spaced, within robots.txt, and taking no for an answer. */
export class Guest {
  private readonly manners: Manners;
  private readonly userAgent: string;
  private readonly queues = new Map<string, HostQueue>();
  private readonly robotsByOrigin = new Map<string, Promise<Robots>>();
  private visits = 0;

  constructor(
    private readonly waits: HostWaits,
    private readonly options: GuestOptions = {},
  ) {
    this.manners = { ...USUAL_MANNERS, ...options.manners };
    this.userAgent = userAgentFor(options.contact);
  }

  /** The requests for one store or one search. On a shared host, earlier visits go first. */
  visit(): Requester {
    const place = this.visits++;
    return async (request) => {
      const { host, hostname } = new URL(request.url);
      if (!this.options.contact && !isThisMachine(hostname))
        throw new Error(`set EIGHTH_MILE_CONTACT to your email address, so that ${host} can reach you`);
      const reply = await this.follow(request, place, (url) => this.checkRobots(url, place));
      if (isChallenge(reply))
        throw new RefusedError(`${host} showed a challenge page (HTTP ${reply.status})`);
      if (REFUSALS.includes(reply.status)) throw new RefusedError(describeStatus(host, reply));
      if (!isSuccess(reply)) throw new Error(describeStatus(host, reply));
      return reply.body;
    };
  }

  private queueOf({ host }: URL): HostQueue {
    const queue = this.queues.get(host) ?? new HostQueue(host, this.manners, this.waits, this.options.signal);
    this.queues.set(host, queue);
    return queue;
  }

  private async checkRobots(url: URL, place: number): Promise<void> {
    const robots = this.robotsByOrigin.get(url.origin) ?? this.readRobots(url, place);
    this.robotsByOrigin.set(url.origin, robots);
    if (!(await robots).isAllowed(url.href, this.userAgent))
      throw new RefusedError(`robots.txt of ${url.host} disallows the address`);
  }

  /** As RFC 9309 has it, a 4xx means no rules, and a host that can't state its rules is left alone. */
  private async readRobots(url: URL, place: number): Promise<Robots> {
    const address = `${url.origin}/robots.txt`;
    const reply = await this.follow({ url: address }, place).catch((cause: unknown) => {
      throw new Error(`robots.txt could not be read: ${messageOf(cause)}`, { cause });
    });
    if (!isSuccess(reply) && isChallenge(reply))
      throw new RefusedError(`${url.host} showed a challenge page for robots.txt (HTTP ${reply.status})`);
    if (reply.status >= 500 || PASSING_FAULTS.includes(reply.status))
      throw new Error(`robots.txt could not be read: ${describeStatus(url.host, reply)}`);

    const robots = robotsParser(address, isSuccess(reply) ? reply.body.toString() : '');
    const delay = robots.getCrawlDelay(this.userAgent) ?? 0;
    if (delay * 1000 > this.manners.longestWaitMs)
      throw new RefusedError(`robots.txt of ${url.host} asks for ${delay} s between requests`);
    this.queueOf(url).slowTo(delay * 1000);
    return robots;
  }

  private async follow(
    first: ProviderRequest,
    place: number,
    check?: (url: URL) => Promise<void>,
  ): Promise<HttpReply> {
    let request = first;
    for (let hops = 0; hops <= MAX_REDIRECTS; hops++) {
      await check?.(new URL(request.url));
      const reply = await this.sendWithRetries(request, place);
      if (!REDIRECTS.includes(reply.status)) return reply;
      request = redirected(request, reply);
    }
    throw new Error(`${new URL(first.url).host} redirects more than ${MAX_REDIRECTS} times`);
  }

  private async sendWithRetries(request: ProviderRequest, place: number): Promise<HttpReply> {
    for (const pauseMs of this.manners.retryPausesMs) {
      try {
        const reply = await this.send(request, place, pauseMs);
        if (!PASSING_FAULTS.includes(reply.status) || isChallenge(reply)) return reply;
      } catch (error) {
        if (!(error instanceof ConnectionError)) throw error;
      }
      await sleep(pauseMs, null, { signal: this.options.signal });
    }
    return this.send(request, place, this.manners.retryPausesMs.at(-1) ?? 0);
  }

  private send(request: ProviderRequest, place: number, pauseMs: number): Promise<HttpReply> {
    const { signal } = this.options;
    const queue = this.queueOf(new URL(request.url));
    const options = { ...this.manners, userAgent: this.userAgent, signal, onSent: () => queue.noteSent() };
    return queue.take(place, async () => {
      const reply = await exchange(request, options);
      queue.noteReply(reply, pauseMs);
      return reply;
    });
  }
}
