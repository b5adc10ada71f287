// Each reply here must agree with that of core's `Answers`. It is left without its last brace, for the sample mark.
import {
  milesOf,
  presentCard,
  presentEntry,
  toParsed,
  type Card,
  type Entry,
  type Found,
  type FoundCards,
  type FoundListing,
  type FoundMatches,
  type FoundPins,
  type FoundStore,
  type Shelf,
} from '@eighth-mile/core';
import type { JsonWriter } from './json-writer';

/** An object's JSON without its last brace, so that more members can follow. */
const open = (value: object): string => JSON.stringify(value).slice(0, -1);
const DISTANCE = ',"distanceMi":';

const storeJson = ({ store }: Shelf): string => JSON.stringify(store);
const openItem = (entry: Entry): string => open(presentEntry(entry));
const openCard = (card: Card): string => open(presentCard(card));
const openPin = ({ store }: Shelf, cheapest: object | null): string =>
  open({ ...store, cheapest }) + DISTANCE;
const pinWith = (entry: Entry): string => openPin(entry.shelf, presentEntry(entry));
const emptyPin = (shelf: Shelf): string => openPin(shelf, null);
const cursorMember = (cursor: string | null): string => `,"nextCursor":${JSON.stringify(cursor)}`;

function writeItem(json: JsonWriter, entry: Entry): JsonWriter {
  return json.part(entry, openItem).ascii('}');
}

function writeOpenItemAndStore(json: JsonWriter, entry: Entry): JsonWriter {
  return json.part(entry, openItem).ascii(',"store":').part(entry.shelf, storeJson);
}

function writeMatch(json: JsonWriter, { entry, distanceMi }: Found): JsonWriter {
  return writeOpenItemAndStore(json, entry).ascii(DISTANCE).miles(distanceMi).ascii('}');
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
      json.part(card, openCard).ascii(DISTANCE).miles(distanceMi).ascii('}'),
    )
    .text(cursorMember(nextCursor));
}

export function writePins(json: JsonWriter, { places, shelves, reach, cheapest }: FoundPins): JsonWriter {
  const { kept } = json;
  const pins = kept.beside(cheapest);
  const emptyPins = kept.beside(shelves);
  // In a loop of their own, the look-ups wait for memory side by side.
  for (const place of places) {
    if (pins[place] !== undefined) continue;
    const shelf = shelves[place];
    const entry = cheapest[place];
    if (entry !== undefined) pins[place] = kept.pieceOf(entry, pinWith);
    else if (shelf !== undefined) pins[place] = emptyPins[place] ??= kept.pieceOf(shelf, emptyPin);
  }
  return json.ascii('{"stores":').list(places, (_, place) => {
    const pin = pins[place];
    if (pin === undefined) throw new RangeError(`The market has no shelf ${place}`);
    json
      .piece(pin)
      .miles(milesOf(reach[place] ?? 0))
      .ascii('}');
  });
}

export function writeStore(json: JsonWriter, { shelf, cards, nextCursor }: FoundStore): JsonWriter {
  return json
    .ascii('{"store":')
    .part(shelf, storeJson)
    .ascii(',"deals":')
    .list(cards, (_, { card }) => json.part(card, openCard).ascii('}'))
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
  return json.text(open(reply));
}
