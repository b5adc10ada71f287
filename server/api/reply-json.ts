// Each reply here must agree with that of core's `Answers`. It is left without its last brace, for the sample mark.
import {
  milesOf,
  presentCard,
  presentEntry,
  toParsed,
  type Entry,
  type Found,
  type FoundCards,
  type FoundListing,
  type FoundMatches,
  type FoundPins,
  type FoundStore,
  type Shelf,
  type Store,
} from '@eighth-mile/core';
import type { JsonWriter } from './json-writer';
import { membersOf } from './kept-json';

const storeOf = ({ store }: Shelf): Store => store;
const cursorMember = (cursor: string | null): string => `,"nextCursor":${JSON.stringify(cursor)}`;

function writeItem(json: JsonWriter, entry: Entry): JsonWriter {
  return json.ascii('{').members(entry, presentEntry).ascii('}');
}

function writeOpenItemAndStore(json: JsonWriter, entry: Entry): JsonWriter {
  return json
    .ascii('{')
    .members(entry, presentEntry)
    .ascii(',"store":{')
    .members(entry.shelf, storeOf)
    .ascii('}');
}

function writeMatch(json: JsonWriter, { entry, distanceMi }: Found): JsonWriter {
  return writeOpenItemAndStore(json, entry).ascii(',"distanceMi":').miles(distanceMi).ascii('}');
}

export function writeMatches(json: JsonWriter, { question, results, nextStore }: FoundMatches): JsonWriter {
  json.text(`{"parsed":${JSON.stringify(toParsed(question))},"results":`);
  json.list(results, writeMatch).ascii(',"nextStore":');
  return nextStore ? writeMatch(json, nextStore) : json.ascii('null');
}

export function writeDeals(json: JsonWriter, { cards, nextCursor }: FoundCards): JsonWriter {
  return json
    .ascii('{"deals":')
    .list(cards, (_, { card, distanceMi }) =>
      json.ascii('{').members(card, presentCard).ascii(',"distanceMi":').miles(distanceMi).ascii('}'),
    )
    .text(cursorMember(nextCursor));
}

export function writePins(json: JsonWriter, { places, shelves, reach, cheapest }: FoundPins): JsonWriter {
  const { kept } = json;
  const stores = kept.beside(shelves);
  const items = kept.beside(cheapest);
  // In a loop of their own, the look-ups wait for memory side by side.
  for (const place of places) {
    const shelf = shelves[place];
    const entry = cheapest[place];
    if (shelf !== undefined) stores[place] ??= kept.pieceOf(shelf, storeOf);
    if (entry !== undefined) items[place] ??= kept.pieceOf(entry, presentEntry);
  }
  return json.ascii('{"stores":').list(places, (_, place) => {
    const store = stores[place];
    const item = items[place];
    if (store === undefined) throw new RangeError(`The market has no shelf ${place}`);
    json
      .ascii('{')
      .piece(store)
      .ascii(',"distanceMi":')
      .miles(milesOf(reach[place] ?? 0));
    if (item === undefined) json.ascii(',"cheapest":null}');
    else json.ascii(',"cheapest":{').piece(item).ascii('}}');
  });
}

export function writeStore(json: JsonWriter, { shelf, cards, nextCursor }: FoundStore): JsonWriter {
  return json
    .ascii('{"store":{')
    .members(shelf, storeOf)
    .ascii('},"deals":')
    .list(cards, (_, { card }) => json.ascii('{').members(card, presentCard).ascii('}'))
    .text(cursorMember(nextCursor));
}

export function writeListing(json: JsonWriter, found: FoundListing): JsonWriter {
  return writeOpenItemAndStore(json, found.entry)
    .ascii(',"elsewhere":')
    .list(found.elsewhere, writeMatch)
    .ascii(',"sameDeal":')
    .list(found.sameDeal, writeItem)
    .ascii(`,"sameDealCount":${found.sameDealCount}`);
}

export function writePlain(json: JsonWriter, reply: object): JsonWriter {
  return json.ascii('{').text(membersOf(reply));
}
