import {
  milesOf,
  nearestFirst,
  presentCard,
  presentEntry,
  remember,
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
import { JsonWriter } from './json-writer';

// Writing JSON costs more than finding the answer, so each part that the index keeps is written once.
// Each reply here must agree with that of core's `Answers`. It is left open, for the sample mark.

const MOST_BYTES_KEPT = 16 << 20;

/** An object's JSON without its braces. */
const membersOf = (value: object): string => JSON.stringify(value).slice(1, -1);

/** Starts afresh when it has written too much, since a client may ask for every part there is. */
function writtenOnce<Part extends object>(present: (part: Part) => object): (part: Part) => Buffer {
  let known = new WeakMap<Part, Buffer>();
  let kept = 0;
  return (part) => {
    let members = known.get(part);
    if (members !== undefined) return members;
    if (kept > MOST_BYTES_KEPT) [known, kept] = [new WeakMap(), 0];
    known.set(part, (members = Buffer.from(membersOf(present(part)))));
    kept += members.length;
    return members;
  };
}

const storeOf = writtenOnce(({ store }: Shelf) => store);
const itemOf = writtenOnce<Entry>(presentEntry);
const cardOf = writtenOnce<Card>(presentCard);

function writeItem(json: JsonWriter, entry: Entry): JsonWriter {
  return json.ascii('{').bytes(itemOf(entry)).ascii('}');
}

function writeMatch(json: JsonWriter, { entry, distanceMi }: Found): JsonWriter {
  json.ascii('{').bytes(itemOf(entry)).ascii(',"store":{').bytes(storeOf(entry.shelf));
  return json.ascii('},"distanceMi":').miles(distanceMi).ascii('}');
}

export function askJson({ question, results, nextStore }: FoundMatches): JsonWriter {
  const json = new JsonWriter().text(`{"parsed":${JSON.stringify(toParsed(question))},"results":`);
  json.list(results, writeMatch).ascii(',"nextStore":');
  return nextStore ? writeMatch(json, nextStore) : json.ascii('null');
}

const cursorMember = (cursor: string | null): string => `,"nextCursor":${JSON.stringify(cursor)}`;

export function dealsJson({ cards, nextCursor }: FoundCards): JsonWriter {
  return new JsonWriter()
    .ascii('{"deals":')
    .list(cards, (json, { card, distanceMi }) =>
      json.ascii('{').bytes(cardOf(card)).ascii(',"distanceMi":').miles(distanceMi).ascii('}'),
    )
    .text(cursorMember(nextCursor));
}

/** Room beside a list for its parts' JSON. The index keeps most of the map's lists, and this spares a look-up a pin. */
const jsonBeside = remember((parts: readonly unknown[]) => new Array<Buffer | undefined>(parts.length));

export function storesJson({ shelves, reach, cheapest }: FoundPins): JsonWriter {
  const stores = jsonBeside(shelves);
  const items = jsonBeside(cheapest);
  return new JsonWriter().ascii('{"stores":').list(nearestFirst(reach), (json, place) => {
    const shelf = shelves[place];
    const entry = cheapest[place];
    if (shelf === undefined) throw new RangeError(`The market has no shelf ${place}`);
    json.ascii('{').bytes((stores[place] ??= storeOf(shelf)));
    json.ascii(',"distanceMi":').miles(milesOf(reach[place] ?? 0));
    if (entry === undefined) json.ascii(',"cheapest":null}');
    else
      json
        .ascii(',"cheapest":{')
        .bytes((items[place] ??= itemOf(entry)))
        .ascii('}}');
  });
}

export function storeJson({ shelf, cards, nextCursor }: FoundStore): JsonWriter {
  return new JsonWriter()
    .ascii('{"store":{')
    .bytes(storeOf(shelf))
    .ascii('},"deals":')
    .list(cards, (json, { card }) => json.ascii('{').bytes(cardOf(card)).ascii('}'))
    .text(cursorMember(nextCursor));
}

export function listingJson({ entry, elsewhere, sameDeal, sameDealCount }: FoundListing): JsonWriter {
  const json = new JsonWriter()
    .ascii('{')
    .bytes(itemOf(entry))
    .ascii(',"store":{')
    .bytes(storeOf(entry.shelf));
  json.ascii('},"elsewhere":').list(elsewhere, writeMatch);
  return json.ascii(',"sameDeal":').list(sameDeal, writeItem).ascii(`,"sameDealCount":${sameDealCount}`);
}

export function plainJson(reply: object): JsonWriter {
  return new JsonWriter().ascii('{').text(membersOf(reply));
}
