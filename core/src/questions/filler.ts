/** Words and phrases that say nothing about the product. Dropping one from a name only widens the search. */
export const FILLER_PHRASES = `
  a, an, the, some, any, anything, anyone, anybody, anywhere, something, someone, somebody, somewhere, everything, all,
  each, every, other, another, else, more, most, much, many, few, couple, lot, only, just, also, too, very, really,
  i, im, id, ive, ill, me, my, we, us, our, you, your, u, ya, yall, they, their, them, it, its, this, that, these, those,
  there, here, who, what, wat, wheres, where, which, when, how, why, is, are, am, was, be, been, being, do, does, did,
  doing, has, have, having, had, got, gotta, get, getting, can, could, would, should, will, may, might, lets, let,
  want, wanna, wanted, need, like, love, prefer, look, looking, lookin, find, finding, show, search, searching, see, tell,
  give, gimme, list, know, check, compare, recommend, recommendation, suggest, help, try, trying, tryna, go, going, gonna,
  buy, buying, purchase, grab, cop, pick up, pickup, sell, selling, sold, carry, carrying, offer, offering, running,
  happening, available, availability, in stock, stock, for sale, of, on, in, at, to, for, from, with, by, about, around,
  up, out, off, over, as, if, so, but, than, per, w, s, x, vs, please, pls, plz, thanks, thank, thx, ty, hi, hey, hello,
  yo, sup, ok, okay, yes, yeah, um, uh, hmm, lol, bro, bruh, dude, fam, guy, good morning, good evening, good afternoon,
  today, tonight, tonite, tomorrow, now, right now, rn, atm, asap, currently, current, still, later, daily, latest,
  this morning, this afternoon, this evening, this week, this weekend, of the day, all day, at the moment,
  near, nearby, nearest, near by, close, closest, close by, closeby, local, locally, area, town, downtown, metro,
  metro detroit, detroit, michigan, mi, within, away, my house, my home, my place, my location, my zip, zip code, zipcode,
  best, good, great, decent, nice, top shelf, quality, high quality, strong, stronger, strongest, potent, high thc,
  get high, popular, thc, price, priced, pricing, cost, dollar, buck, money, worth, size, strain, brand, product, item,
  option, kind, type, stuff, thing, one, menu, store, shop, place, spot, dispensary, provisioning center, rec,
  recreational, adult use, cannabis, marijuana, otd, out the door, with tax, after tax, before tax, tax, total, bag, jar,
  pack of, dominant, leaning, flavor, flavored, regular, plain, for sleep, to sleep, for pain, for anxiety, $, %, <, /
`;
