import { remember, type AskReply, type DealParts, type Match, type StorePart } from '@eighth-mile/core';

// Writing JSON costs more than finding the answer, so each part that the index keeps is written once.
// Each reply here must agree with JSON.stringify of core's.

/** A JSON object in pieces, without its closing brace. Only ASCII may be left as a string. */
export type OpenJson = (Buffer | string)[];

const whole = remember((part: object) => Buffer.from(JSON.stringify(part)));
const unclosed = (part: object): Buffer => Buffer.from(JSON.stringify(part).slice(0, -1));
const upToDistance = remember((part: object) =>
  Buffer.from(`${JSON.stringify(part).slice(0, -1)},"distanceMi":`),
);

function matchJson({ listing, product, store, distanceMi, lowestEver, deal }: Match): OpenJson {
  const rest = `,"distanceMi":${distanceMi},"lowestEver":${lowestEver},"deal":`;
  return [
    '{"listing":',
    whole(listing),
    ',"product":',
    whole(product),
    ',"store":',
    whole(store),
    rest,
    deal ? whole(deal) : 'null',
    '}',
  ];
}

export function askJson({ parsed, results, nextStore }: AskReply): OpenJson {
  const json: OpenJson = [unclosed({ parsed }), ',"results":['];
  results.forEach((match, at) => json.push(at > 0 ? ',' : '', ...matchJson(match)));
  json.push('],"nextStore":', ...(nextStore ? matchJson(nextStore) : ['null']));
  return json;
}

export function dealsJson({ deals, nextCursor }: DealParts): OpenJson {
  const json: OpenJson = ['{"deals":['];
  deals.forEach(({ deal, distanceMi }, at) =>
    json.push(upToDistance(deal), `${distanceMi}${at + 1 < deals.length ? '},' : '}'}`),
  );
  json.push(`],"nextCursor":${JSON.stringify(nextCursor)}`);
  return json;
}

export function storesJson(parts: readonly StorePart[]): OpenJson {
  const json: OpenJson = ['{"stores":['];
  parts.forEach(({ store, distanceMi, cheapest }, at) =>
    json.push(
      upToDistance(store),
      String(distanceMi),
      ',"cheapest":',
      cheapest ? whole(cheapest) : 'null',
      at + 1 < parts.length ? '},' : '}',
    ),
  );
  json.push(']');
  return json;
}

export function plainJson(reply: object): OpenJson {
  return [unclosed(reply)];
}
