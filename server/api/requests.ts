import {
  ApiError,
  canonicalSize,
  CATEGORIES,
  DEAL_SORTS,
  DEFAULT_RADIUS_MI,
  HISTORY_RANGES,
  MAX_PAGE_SIZE,
  MAX_QUESTION_LENGTH,
  MAX_RADIUS_MI,
  type AskRequest,
  type DealsRequest,
  type HistoryRequest,
  type ListingRequest,
  type PageRequest,
  type StoresRequest,
} from '@eighth-mile/core';
import { z } from 'zod';

const MAX_TOKEN_LENGTH = 128;

/** What each parameter must be, for the message that names it. */
const EXPECTED: Record<string, string> = {
  lat: 'a number from -90 to 90',
  lng: 'a number from -180 to 180',
  radiusMi: `a number above 0 and up to ${MAX_RADIUS_MI}`,
  text: `1 to ${MAX_QUESTION_LENGTH} characters`,
  q: `1 to ${MAX_QUESTION_LENGTH} characters`,
  category: `one of ${CATEGORIES.join(', ')}`,
  sort: `one of ${DEAL_SORTS.join(', ')}`,
  range: `one of ${HISTORY_RANGES.join(', ')}`,
  size: 'a size such as 3.5g or 200mg',
  noShake: 'true or false',
  limit: `a whole number from 1 to ${MAX_PAGE_SIZE}`,
  cursor: 'the nextCursor of the page before',
  dealId: "a deal's id",
  installId: `1 to ${MAX_TOKEN_LENGTH} characters`,
};

const lat = z.number().min(-90).max(90);
const lng = z.number().min(-180).max(180);
const radiusMi = z.number().positive().max(MAX_RADIUS_MI);
const token = z.string().min(1).max(MAX_TOKEN_LENGTH);
const category = z.enum(CATEGORIES).optional();
const question = z
  .string()
  .trim()
  .min(1)
  .refine((text) => text.length <= MAX_QUESTION_LENGTH || [...text].length <= MAX_QUESTION_LENGTH);
const size = z.string().max(MAX_TOKEN_LENGTH).transform(canonicalSize).pipe(z.string());

/** Number() alone would also take "", " " and "0x10". */
const spelled = (number: z.ZodNumber): z.ZodType<number, string> =>
  z
    .string()
    .regex(/^-?\d{1,9}(\.\d{1,20})?(e-\d{1,3})?$/)
    .transform(Number)
    .pipe(number);

const area = { lat: spelled(lat), lng: spelled(lng), radiusMi: spelled(radiusMi).default(DEFAULT_RADIUS_MI) };
const page = {
  limit: spelled(z.number().int().min(1).max(MAX_PAGE_SIZE)).optional(),
  cursor: token.optional(),
};

function reader<Request>(schema: z.ZodType<Request>): (input: unknown) => Request {
  const compiled = z.compile(schema, { strict: true });
  return (input) => {
    const { success, data, error } = compiled.safeParse(input);
    if (success) return data;
    const name = error.issues[0]?.path[0]?.toString();
    const message = name
      ? `${name} must be given once, as ${EXPECTED[name]}`
      : 'The body must be a JSON object';
    throw new ApiError('bad_request', message);
  };
}

export const readAskRequest = reader<AskRequest>(
  z.object({ text: question, lat, lng, radiusMi: radiusMi.default(DEFAULT_RADIUS_MI) }),
);
export const readDealsRequest = reader<DealsRequest>(
  z.object({ ...area, ...page, category, sort: z.enum(DEAL_SORTS).optional() }),
);
export const readStoresRequest = reader<StoresRequest>(
  z.object({
    ...area,
    category,
    size: size.optional(),
    noShake: z.stringbool().optional(),
    q: question.optional(),
  }),
);
export const readPageRequest = reader<PageRequest>(z.object(page));
export const readHistoryRange = reader<Pick<HistoryRequest, 'range'>>(
  z.object({ range: z.enum(HISTORY_RANGES).default('month') }),
);
export const readInstallId = reader(z.object({ installId: token.nullish() }));

const readArea = reader(z.object(area));
const readDealChoice = reader(z.object({ dealId: token.optional(), category }));

export function readListingRequest(id: string, query: object): ListingRequest {
  const hasArea = Object.keys(area).some((name) => name in query);
  return { id, ...readDealChoice(query), area: hasArea ? readArea(query) : undefined };
}
