import type {
  AskReply,
  AskRequest,
  DealsReply,
  DealsRequest,
  HealthReply,
  HistoryReply,
  HistoryRequest,
  ListingReply,
  ListingRequest,
  StoreReply,
  StoreRequest,
  StoresReply,
  StoresRequest,
} from '@eighth-mile/core';

/** Each call rejects with core's `ApiError` when the server refuses, and `UnreachableError` when it does not answer. */
export interface ApiClient {
  ask(request: AskRequest): Promise<AskReply>;
  deals(request: DealsRequest): Promise<DealsReply>;
  stores(request: StoresRequest): Promise<StoresReply>;
  store(request: StoreRequest): Promise<StoreReply>;
  listing(request: ListingRequest): Promise<ListingReply>;
  history(request: HistoryRequest): Promise<HistoryReply>;
  health(): Promise<HealthReply>;
}

export class UnreachableError extends Error {
  constructor(cause?: unknown) {
    super('The server did not answer', { cause });
  }
}
