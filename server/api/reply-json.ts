import { remember, type AskReply, type DealParts, type Match, type StorePart } from '@eighth-mile/core';

// Writing JSON costs more than finding the answer, so each part that the index keeps is written once.
// Each function gives a reply's members without the braces, and must agree with JSON.stringify of core's reply.

const whole = remember<object, string>(JSON.stringify);
const unclosed = remember((part: object) => JSON.stringify(part).slice(0, -1));
const orNull = (part: object | null): string => (part ? whole(part) : 'null');

function match({ listing, product, store, distanceMi, lowestEver, deal }: Match): string {
  const item = `"listing":${whole(listing)},"product":${whole(product)},"store":${whole(store)}`;
  return `{${item},"distanceMi":${distanceMi},"lowestEver":${lowestEver},"deal":${orNull(deal)}}`;
}

export function askMembers({ parsed, results, nextStore }: AskReply): string {
  const next = nextStore ? match(nextStore) : 'null';
  return `"parsed":${JSON.stringify(parsed)},"results":[${results.map(match).join()}],"nextStore":${next}`;
}

export function dealsMembers({ deals, nextCursor }: DealParts): string {
  const cards = deals.map(({ deal, distanceMi }) => `${unclosed(deal)},"distanceMi":${distanceMi}}`);
  return `"deals":[${cards.join()}],"nextCursor":${JSON.stringify(nextCursor)}`;
}

export function storesMembers(parts: readonly StorePart[]): string {
  const stores = parts.map(
    ({ store, distanceMi, cheapest }) =>
      `${unclosed(store)},"distanceMi":${distanceMi},"cheapest":${orNull(cheapest)}}`,
  );
  return `"stores":[${stores.join()}]`;
}

export function members(reply: object): string {
  return JSON.stringify(reply).slice(1, -1);
}
