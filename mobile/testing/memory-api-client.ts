import { createPlainAnswers, type Answers } from '@eighth-mile/core';

import type { ApiClient } from '@/services/api-client';

import { MARKET, stockOf, type FixtureStore } from './market';

type Endpoint = keyof Answers;

/** Answers from fixture stores by the server's own rules. */
export class MemoryApiClient implements ApiClient {
  /** While set, every call rejects with it. */
  failure: Error | null = null;
  sample = false;
  readonly requests: { endpoint: Endpoint; request: unknown }[] = [];
  private answers!: Answers;
  private storeCount = 0;
  private revision = 0;

  constructor(stores: FixtureStore[] = MARKET) {
    this.restock(stores);
  }

  /** As a new day's collection does, this makes every cursor stale. */
  restock(stores: FixtureStore[]) {
    this.revision++;
    this.storeCount = stores.length;
    this.answers = createPlainAnswers(stores.map((store) => stockOf(store, this.revision)));
  }

  private answering<Name extends Endpoint>(endpoint: Name) {
    return async (request: Parameters<Answers[Name]>[0]): Promise<ReturnType<Answers[Name]>> => {
      this.requests.push({ endpoint, request });
      if (this.failure) throw this.failure;
      const reply = this.answers[endpoint](request as never, Date.now());
      return JSON.parse(JSON.stringify(this.sample ? { ...reply, sample: true } : reply));
    };
  }

  ask = this.answering('ask');
  deals = this.answering('deals');
  stores = this.answering('stores');
  store = this.answering('store');
  listing = this.answering('listing');
  history = this.answering('history');

  async health() {
    if (this.failure) throw this.failure;
    return { sample: this.sample, stores: this.storeCount, lastCollectedAt: null };
  }
}
