import { CANNABINOID, type Amount } from './amounts';
import { isAbout } from './grams';
import { rounded } from './size-text';
import type { Wording } from './wording';

const MOST_MG = 5000;
const STRONGEST_PIECE_MG = 25;
const WEAKEST_PIECE_MG = 2.5;
/** Above 110 mg, only these labels in grams are doses. The rest are weights: ".39g", "1.5g". */
const LARGE_DOSE_LABELS_MG = [150, 200, 250, 300];

const BLEND = new RegExp(`(?:${CANNABINOID})(?: ?[:/] ?(?:${CANNABINOID}))+`);
const BLEND_FIGURES = /(?<![\d.])(?:[\d.]{1,6} ?(?:mg)? ?[:/] ?){1,3}[\d.]{1,6} ?mg/;

/** Whether a pack's one stated dose must be that of each piece: "10pk 10mg", but not "10pk 100mg". */
export function isDoseOfOnePiece(mg: number, count: number): boolean {
  return mg <= STRONGEST_PIECE_MG && mg / count < WEAKEST_PIECE_MG;
}

/** "CBD:THC 200:100mg" gives its figures in the order of its names. */
function thcOfBlend(name: string): number | null {
  const names = BLEND.exec(name)?.[0].split(/ ?[:/] ?/);
  const figures = names && BLEND_FIGURES.exec(name)?.[0].split(/[:/]/);
  if (!names || figures?.length !== names.length) return null;
  return parseFloat(figures[names.indexOf('thc')] ?? '') || null;
}

/** `stated` holds the package doses that other fields give. */
function doseAmong(amounts: Amount[], count: number | null, stated: (number | null)[]): number | null {
  const doses = amounts.filter(({ unit, of }) => unit === 'mg' && of !== 'other');
  const total = doses.find(({ per }) => per === 'package');
  if (total) return total.value;
  const piece = doses.find(({ times, per }) => times ?? (per === 'piece' && count));
  if (piece) return piece.value * (piece.times ?? count ?? 1);

  const whole = doses.filter(({ per }) => per !== 'piece');
  const dose = whole.find(({ of }) => of === 'thc') ?? whole.sort((a, b) => b.value - a.value)[0];
  if (!dose) return null;
  if (!count) return dose.value;
  const confirmed = [...whole.map(({ value }) => value), ...stated].some(
    (other) => other !== null && isAbout(dose.value * count, other),
  );
  return confirmed || isDoseOfOnePiece(dose.value, count) ? dose.value * count : dose.value;
}

/** Some menus give the dose in grams, ".1g" for 100 mg, and fill "0.01g" in where they have none. */
function doseOfLabel({ inLabel, count }: Wording, isDrink: boolean): number | null {
  const [amount] = inLabel;
  if (amount?.unit !== 'g') return doseAmong(inLabel, count, []);
  const mg = rounded(amount.value * (amount.times ?? 1) * 1000);
  if (mg === 10 && !isDrink) return null;
  if (count && isDoseOfOnePiece(mg, count)) return null;
  return mg <= 110 || LARGE_DOSE_LABELS_MG.includes(mg) ? mg : null;
}

/** The menu's own figure is at times that of one piece, or of the CBD. */
function doseOfField({ thcMg, count, inName }: Wording): number | null {
  if (thcMg === null || (count && isDoseOfOnePiece(thcMg, count))) return null;
  return inName.some(({ of, value }) => of === 'other' && value === thcMg) ? null : thcMg;
}

/** In "2:1 CBN 200mg" the minor cannabinoid names the recipe, and the one figure is still the THC. */
function doseOfRatio({ name, inName, count }: Wording): number | null {
  const [dose, another] = inName.filter(({ unit }) => unit === 'mg');
  if (!dose || another || !/\d:\d cb[ngc] \d/.test(name)) return null;
  return doseAmong([{ ...dose, of: null }], count, []);
}

/** An edible's THC in the whole package, or null. */
export function doseOf(wording: Wording, isDrink: boolean): number | null {
  const labelled = doseOfLabel(wording, isDrink);
  const named =
    thcOfBlend(wording.name) ?? doseAmong(wording.inName, wording.count, [labelled, wording.thcMg]);
  const mg = named ?? labelled ?? doseOfField(wording) ?? doseOfRatio(wording);
  return mg && mg >= 1 && mg <= MOST_MG ? rounded(mg) : null;
}
