import { anyOf, type Wording } from './wording';

/** A members' price in brackets beside everyone's. */
const MEMBERS_ASIDE =
  /\([^()]{0,30}\bmembers?(?::| price:?| pay| save| get) ?(?:\$[\d.]+|\d+%)[^()]{0,30}\)/g;

const SMALL_PRINT = anyOf(
  [
    /\bwhile (?:supplies|supply|stocks?) lasts?\b/,
    /\b(?:(?:discounts?|deals?|offers?) )?(?:(?:do(?:es)? |can ?|may |is |are )?not|cant|non|no)[ -]?(?:be )?(?:stack|combin)\w{0,5}(?: (?:with|w\/) ?(?:any )?(?:other )?(?:discount|deal|offer|promo|special|sale)\w{0,5})?/,
    /\b(?:of )?equal or less(?:er)? value\b/,
    /\bmix ?(?:&|and|n|\+|\/|or) ?match\b/,
    /\bin.?store(?: (?:&|and|or) online| only)?\b/,
    /\b(?:med(?:ical)? ?(?:&|and|\/|or) ?rec(?:reational)?|rec(?:reational)? ?(?:&|and|\/|or) ?med(?:ical)?)\b/,
    /\b(?:adult.use|recreational|rec)(?: menu| only)?\b/,
    /\bat all (?:\w+ ){0,2}(?:locations|stores)\b/,
    /\b(?:for a )?limited time(?: only)?\b/,
    /\bno (?:limits?|minimum(?: purchase)?)\b/,
    /\ball day(?: long)?\b|\bevery ?day(?! [a-z])|\bdaily\b|\b7 days a week\b/,
    /\b(?:plus|before|pre)[ -]tax\b|\+ ?tax\b/,
    /\b21\+/,
    /\blimit (?:of )?\d{1,2}(?: per (?:customer|person|day|visit))?\b/,
  ],
  'g',
);

const FOR_SOME_SHOPPERS = anyOf([
  /\b(?:first|1st|second|2nd|third|3rd|next)[ -](?:\d )?(?:time|visit|purchase|order)/,
  /\b(?:new|returning) (?:customer|patient|client|guest|shopper)|\bft[pcb]s?\b|\b(?:welcome|newcomers?|for new)\b/,
  /\b(?:members?(?:hip)?|loyalty|rewards?|vips?|points|subscribers?|sign.?ups?|refer(?:rals?)?|reviews?)\b/,
  /\b(?:veterans?|vets?|military|seniors?|students?|teachers?|nurses?|responders?|employees?|workers?|industry)\b/,
  /\b(?:ladies|women|locals|residents?|union|disab\w+|wisdom|[56]\d ?\+|[56]\d (?:and|or|&) (?:up|over|older))/,
  /\b(?:birthday|b.?day)s?\b(?! cake)/,
  /\b(?:med|medical|mmj|patients?|caregivers?|card.?holders?)\b/,
  /\b(?:coupons?|codes?|mention|show (?:this|your|us)|bring|donat\w+|wear|with (?:valid )?id|raffle|win)\b/,
  /\b(?:online|app|delivery|deliveries|pick.?up|curbside|drive.?thru|pre.?orders?|kiosk|cash|debit|pay by)\b/,
  /\b(?:spend\w{0,3}|minimum|min|orders?|purchases?|w\/ ?purchase|with (?:any|every|each|an?))\b/,
  /\$[\d.]+ ?(?:\+|or more|(?:and|&) (?:up|over))|\bover [$\d]|\b(?:your|cart|basket) total\b/,
  /\bfirst \d+ (?:customer|people|shopper|guest)/,
  // Errands are endless, so these go by the words that bring one in.
  /\b(?:if|when) (?:you|u|we|the|its?)\b(?! buys?\b)|\bon your\b|\btext \w+ to\b|\bspin (?:the|our|to)\b/,
  /\badd.?ons?\b|\badd (?:an?|any|\d)\b|\b(?:at our [a-z ]{1,20}locations?|locations? only)\b/,
]);

const LEAST_QUANTITY =
  /\bbuy (?:any )?\d[^$%]{0,60}(?:(?:get|receive|for|\|) {1,2}\d+%(?<!get \S+(?: \S+)? for \d+%)|save [$\d])|\d ?\+(?! ?\d)|\d (?:[a-z]+ ){0,2}or more\b|\bwhen (?:you|u) buy|\bat least\b/;

export interface Conditions {
  /** For members, first visits, a minimum spend and the like. */
  limited: boolean;
  /** "3 or more" */
  needsQuantity: boolean;
}

/** Also takes out the small print that changes nothing. */
export function readConditions(wording: Wording): Conditions {
  const outsideBrackets = wording.rest.replace(MEMBERS_ASIDE, '');
  if (/[$%]/.test(outsideBrackets)) wording.take(MEMBERS_ASIDE);
  wording.take(SMALL_PRINT);
  return { limited: wording.has(FOR_SOME_SHOPPERS), needsQuantity: wording.has(LEAST_QUANTITY) };
}
