/** Words and phrases that say nothing about the product. Dropping one from a name only widens the search. */
export const FILLER_PHRASES = `
  a, an, the, some, any, anything, anyone, anybody, anywhere, something, someone, somebody, somewhere, everything, all,
  each, every, other, another, else, more, most, much, many, few, couple, lot, only, just, also, too, very, really,
  i, im, id, ive, ill, me, my, we, us, our, you, your, u, ya, yall, they, their, them, it, its, this, that, these, those,
  there, here, who, what, wat, wheres, where, which, when, how, why, is, are, am, was, be, been, being, do, does, did,
  doing, dont, doesnt, cant, wont, he, she, his, her, has, have, having, had, got, gotta, get, getting, can, could, would, should, will, may, might, lets, let,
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
  pack of, dominant, leaning, flavor, flavored, regular, plain, for sleep, to sleep, me sleep, with sleep, for sleeping, for insomnia, to relax, for energy, for sore muscles, for my back, covered, coated, for pain, for anxiety,
  for arthritis, for nausea, for stress, for focus, for daytime, for nighttime, for beginners, for headaches, for cramps,
  favorite, fav, usual, howdy, sorry, btw, tbh, payday, point me, toward, ran out, run out, expensive, pricey, the d, $, %, <, /
`;

/** Everyday words that are also in names. They count only next to a name: "first class funk", but not "who is first". */
export const EVERYDAY_PHRASES = `
  time, day, night, week, weekend, morning, evening, hour, start, starting, end, ending, first, last, next, new, fresh,
  big, bigger, biggest, large, largest, huge, little, high, higher, highest, low, lower, top, better, greatest,
  steepest, deepest, actual, actually, real, true, normal, basic, standard, full, whole, entire, single, right, left, way,
  between, after, before, until, till, since, during, while, then, because, cause, into, onto, down, back, again, ever,
  even, maybe, probably, possible, possibly, usually, pretty, kinda, sorta, super, absolute, absolutely, literally,
  honestly, definitely, ideally, preferably, exactly, quick, quickly, fast, soon, late, early, already, yet, both, either,
  same, similar, different, whatever, whoever, wherever, 
  man, people, friend, buddy, wife, husband, home, house, work, car, drive, driving, walk, walking, distance, far, city,
  neighborhood, side, east, west, north, south, make, makes, take, takes, put, use, using, smoke, smoking, eat, say, said,
  think, thought, wonder, wondering, curious, interested, hope, hoping, wish, ask, question, answer, info, information,
  pay, paying, spend, spending, save, saving, afford, charge, value, cash, broke, amount, range, rate, come, comes, coming,
  run, hook, hooked, score, shopping, visit, stop, keep, feel, feeling, sure, well, fine, cool, awesome, solid, fire, dank,
  monday, tuesday, wednesday, thursday, friday, saturday, sunday, legal, licensed, online, free, variety, selection,
  fruity, tasty, yummy, smooth, mellow, mild, heavy, relaxing, uplifting, energizing, calming, exotic, rechargeable,
  gassy, terpy, loud, sleepy, premium, hottest, crazy, insane, killer, amazing, sweet, poppin, popping, worthwhile, reasonable,
  reliable, quickest, easiest, easy, simple, discreet, beginner, newbie, friendly, visiting, stocking, restock, needing
`;
