import type { Category } from '../model';
import { amountsIn, type Amount } from './amounts';
import { FLOWER_GRAMS, rounded } from './size-text';
import type { Wording } from './wording';

/** What one package can weigh. Michigan sells at most 2.5 oz at a time, so "12 oz" is a drink. */
const PLAUSIBLE_GRAMS: Partial<Record<Category, readonly [least: number, most: number]>> = {
  flower: [0.5, 71],
  preroll: [0.25, 71],
  vape: [0.2, 8],
  concentrate: [0.25, 29],
};
/** The fixed slots of a menu service, which a store also uses for the odd weights between them. */
const SLOT_GRAMS = [0.5, 1, 2, ...FLOWER_GRAMS];
const MOST_OF_LABEL = 28;
const LIGHTEST_JOINT = 0.29;
const LIGHTEST_JOINT_PACK = 0.8;

export const isAbout = (a: number, b: number): boolean => Math.abs(a - b) <= b * 0.03;

/** Whether a pack's one stated weight must be that of each joint: "5-Pack .5g", but not "20pk 10g". */
export function isWeightOfOneJoint(grams: number, count: number): boolean {
  return grams < LIGHTEST_JOINT_PACK || grams / count < LIGHTEST_JOINT;
}

/** Oil is also sold as a round "500mg". An odd figure, or one of THC, is its potency. */
export const isOilWeight = (mg: number): boolean => mg % 500 === 0 || [250, 300, 350].includes(mg);

function weightsAmong(amounts: Amount[], category: Category): Amount[] {
  const weights = amounts.filter(({ unit }) => unit === 'g');
  if (weights.length > 0 || category === 'flower') return weights;
  return amounts
    .filter(({ value, of }) => of === null && isOilWeight(value))
    .map((amount) => ({ ...amount, value: amount.value / 1000 }));
}

/** The trade sells a millilitre of oil as a gram. */
const oilVolumes = (name: string): Amount[] => amountsIn(name.replace(/(?<=\d ?)ml\b/, 'g'));

interface Stated {
  grams: number;
  /** The words themselves give the whole package's weight. */
  certain: boolean;
}

function packageWeight(weights: Amount[], count: number | null, category: Category): Stated | null {
  const [first] = weights;
  if (!first) return null;
  const total = weights.find(({ per }) => per === 'package');
  if (total) return { grams: total.value, certain: true };
  const piece = weights.find(({ times, per }) => times ?? (per === 'piece' && count));
  if (piece) return { grams: piece.value * (piece.times ?? count ?? 1), certain: true };
  if (category !== 'preroll') return { grams: first.value, certain: false };

  // Beside the joint's weight stands either its pack's or its infusion's: "5pk .5g (2.5g)", "2g + .5g rosin".
  const grams = Math.max(...weights.map(({ value }) => value));
  if (count && weights.some(({ value }) => isAbout(value * count, grams))) return { grams, certain: true };
  return { grams: count && isWeightOfOneJoint(grams, count) ? grams * count : grams, certain: false };
}

/** The name and the size label both state a weight. */
function reconcile(named: Stated, labelled: Stated, { count, inName }: Wording, category: Category): number {
  if (isAbout(named.grams, labelled.grams)) return named.grams;
  // In "Gelato 41 x 1g" the figure is the strain's.
  if (named.certain) return named.grams > MOST_OF_LABEL * labelled.grams ? labelled.grams : named.grams;
  const sum = inName.reduce((grams, { value }) => grams + value, 0);
  if (isAbout(sum, labelled.grams)) return labelled.grams;
  if (labelled.certain || (count && isAbout(named.grams * count, labelled.grams))) return labelled.grams;
  if (count) return named.grams;
  // The name's first figure belongs to the strain, or it prices by the gram what is sold in larger sizes.
  if (inName.some(({ value }) => value === labelled.grams)) return labelled.grams;
  if (category === 'flower' && named.grams === 1) return labelled.grams;
  if (!SLOT_GRAMS.includes(named.grams) || !SLOT_GRAMS.includes(labelled.grams)) return named.grams;
  if (category !== 'flower' && named.grams === 2) return named.grams;
  // Nothing says which is right. The smaller cannot pass for a bargain that it is not.
  return Math.min(named.grams, labelled.grams);
}

/** The cannabis in the whole package, or null where that is unknown or no weight. */
export function gramsOf(wording: Wording, category: Category): number | null {
  const range = PLAUSIBLE_GRAMS[category];
  if (!range) return null;
  const read = (amounts: Amount[]): Stated | null => {
    const stated = packageWeight(weightsAmong(amounts, category), wording.count, category);
    return stated && stated.grams >= range[0] && stated.grams <= range[1] ? stated : null;
  };
  const named =
    read(wording.inName) ??
    (category === 'vape' && wording.inLabel.length === 0 ? read(oilVolumes(wording.name)) : null);
  const labelled = read(wording.inLabel);
  const grams =
    named && labelled ? reconcile(named, labelled, wording, category) : (named ?? labelled)?.grams;
  return grams === undefined ? null : rounded(grams);
}
