import {
  exactPriceUnder,
  ROUNDING_CENTS,
  toCents,
  type Cents,
  type MenuOffer,
  type Terms,
} from '@eighth-mile/core';
import { z } from 'zod';
import { quoted } from '../../files/input';
import { isQuantityOffer } from '../offer-words';
import { filledText, flag, identifier, listOf, numeric, optionalText } from '../replies';
import { readTiming, timingFields, type Timing } from './timing';

/** "Free" is often a cent. */
const LEAST_REAL_PRICE: Cents = 100;

const options = z.array(filledText).nullish();
const toggle = z.object({ enabled: flag }).nullish();
const bundle = z
  .object({ enabled: flag, discountType: optionalText, value: numeric.nullish().catch(null) })
  .nullish();
const common = {
  ...timingFields,
  specialId: identifier.nullish(),
  specialName: optionalText,
  menuType: optionalText,
  payByBankIncentiveEnabled: flag,
};
const counts = {
  quantity: numeric.nullish(),
  totalQuantity: z.object({ enabled: flag, quantity: numeric.nullish() }).nullish(),
  totalSpend: toggle,
  totalWeight: toggle,
};

const saleShape = z.object({
  ...common,
  discount: numeric.nullish(),
  percentDiscount: flag,
  dollarDiscount: flag,
  targetPrice: flag,
  eligibleProductOptions: options,
});

/** The provider calls every quantity offer a "bogo". */
const bogoShape = z.object({
  ...common,
  applyRewardsToConditions: flag,
  qualifyingOptions: options,
  qualifyingConditionOptions: options,
  qualifyingRewardOptions: options,
  totalSpend: toggle,
  totalWeight: toggle,
  discountBundle: bundle,
  itemsForAPrice: bundle,
  bogoConditions: listOf(z.object(counts)),
  bogoRewards: listOf(
    z.object({
      ...counts,
      discountType: optionalText,
      discountAmount: numeric.nullish(),
      targetPrice: numeric.nullish().catch(null),
      applicationRules: listOf(z.object({ applicationType: optionalText, quantity: numeric.nullish() })),
    }),
  ),
});

export const specialData = z
  .object({ saleSpecials: listOf(saleShape), bogoSpecials: listOf(bogoShape) })
  .nullish();
type Sale = z.output<typeof saleShape>;
type Bogo = z.output<typeof bogoShape>;

export interface SpecialsContext {
  /** By special id: an item's own copy of a special lacks its schedule. */
  timings: ReadonlyMap<string, Timing>;
  notes: string[];
}

interface PricedOption {
  option: string;
  regular: Cents;
  salePrice: Cents | null;
}

function saleTerms({ discount, percentDiscount, dollarDiscount, targetPrice }: Sale): Terms | undefined {
  if (!discount) return undefined;
  if (targetPrice) return { kind: 'price', cents: toCents(discount) };
  if (percentDiscount) return discount < 100 ? { kind: 'percentOff', percent: discount } : undefined;
  return dollarDiscount ? { kind: 'amountOff', cents: toCents(discount) } : undefined;
}

function countOf(part?: Bogo['bogoConditions'][number]): number {
  return (
    (part?.totalQuantity?.enabled === false ? null : part?.totalQuantity?.quantity) ?? part?.quantity ?? 0
  );
}

/** Undefined where the data can be read in more than one way. */
function bogoTerms(bogo: Bogo): Terms | undefined {
  const [[condition], [reward]] = [bogo.bogoConditions, bogo.bogoRewards];
  const quantity = countOf(condition) || countOf(reward);
  const multibuy = (total: number): Terms | undefined =>
    quantity > 1 && total > 0 ? { kind: 'multibuy', quantity, totalCents: toCents(total) } : undefined;

  const { discountBundle, itemsForAPrice } = bogo;
  if (discountBundle?.enabled) {
    return discountBundle.discountType === 'targetPrice' ? multibuy(discountBundle.value ?? 0) : undefined;
  }
  if (itemsForAPrice?.enabled) return condition ? undefined : multibuy(itemsForAPrice.value ?? 0);
  if (!reward) return undefined;

  const each = reward.discountType === 'targetPrice' ? reward.discountAmount : reward.targetPrice;
  const percent = reward.discountType === 'percentDiscount' ? reward.discountAmount : null;
  const buyAndGet = (buy: number, get: number): Terms | undefined => {
    if (buy < 1 || get < 1) return undefined;
    if (typeof each === 'number')
      return { kind: 'buyAndGet', buy, get, percentOff: 100, eachCents: toCents(each) };
    return percent && percent <= 100 ? { kind: 'buyAndGet', buy, get, percentOff: percent } : undefined;
  };
  const rewarded = reward.applicationRules.find((rule) => rule.applicationType === 'totalQuantity')?.quantity;
  if (rewarded) return condition ? undefined : buyAndGet(quantity - rewarded, rewarded);
  // Past "buy 1", stores differ on whether a condition's count includes the reward.
  if (condition && !bogo.applyRewardsToConditions) {
    return countOf(condition) === 1 ? buyAndGet(1, countOf(reward) || 1) : undefined;
  }
  return each && toCents(each) >= LEAST_REAL_PRICE ? multibuy(each * quantity) : undefined;
}

const lists = (listed: string[] | null | undefined, option: string): boolean =>
  listed?.includes(option) ?? true;

/** Whether more of this very item is all that the offer asks for. */
function standsAlone(bogo: Bogo, option: string): boolean {
  const { bogoConditions: conditions, bogoRewards: rewards } = bogo;
  if (conditions.length > 1 || rewards.length > 1) return false;
  if (
    [bogo, ...conditions, ...rewards].some((part) => part.totalSpend?.enabled || part.totalWeight?.enabled)
  ) {
    return false;
  }
  const isCondition = conditions.length === 0 || lists(bogo.qualifyingConditionOptions, option);
  return isCondition && (bogo.discountBundle?.enabled || lists(bogo.qualifyingRewardOptions, option));
}

/** The special's words and schedule. Null for one that is medical, or has no name to show. */
function toOffer(special: Sale | Bogo, { timings, notes }: SpecialsContext): MenuOffer | null {
  const { specialId, specialName: text } = special;
  if (!text || /^med/i.test(special.menuType ?? '')) return null;
  const schedule = readTiming({ ...special, ...timings.get(specialId ?? '') }, text);
  if (typeof schedule === 'string') {
    notes.push(`no price worked out for the special ${quoted(text)}: ${schedule}`);
    return { text, conditional: true };
  }
  return {
    text,
    ...(Object.keys(schedule).length > 0 && { schedule }),
    ...(special.payByBankIncentiveEnabled && { conditional: true }),
  };
}

function saleOffer(
  sale: Sale,
  { option, regular, salePrice }: PricedOption,
  context: SpecialsContext,
): MenuOffer[] {
  const offer =
    lists(sale.eligibleProductOptions?.length ? sale.eligibleProductOptions : null, option) &&
    toOffer(sale, context);
  if (!offer) return [];
  const terms = saleTerms(sale);
  // The menu's sale price is final. A sale that it doesn't bear out counts only if it is due at another time.
  const isBorneOut =
    salePrice !== null && (!terms || exactPriceUnder(terms, regular) >= salePrice - ROUNDING_CENTS);
  const recurs = offer.schedule?.weekdays ?? offer.schedule?.hours;
  return isBorneOut || recurs ? [{ ...offer, ...(terms && { terms }) }] : [];
}

function bogoOffer(bogo: Bogo, option: string, context: SpecialsContext): MenuOffer[] {
  const offer = lists(bogo.qualifyingOptions, option) && toOffer(bogo, context);
  if (!offer) return [];
  if (!standsAlone(bogo, option)) return [{ ...offer, conditional: true }];
  const terms = bogoTerms(bogo);
  if (terms) return [{ ...offer, terms }];
  // A title such as "20% off" leaves out the quantity that this kind of special always asks for.
  return [isQuantityOffer(offer.text) ? offer : { ...offer, conditional: true }];
}

export function offersOn(
  priced: PricedOption,
  specials: z.output<typeof specialData>,
  context: SpecialsContext,
): MenuOffer[] {
  return [
    ...(specials?.saleSpecials.flatMap((sale) => saleOffer(sale, priced, context)) ?? []),
    ...(specials?.bogoSpecials.flatMap((bogo) => bogoOffer(bogo, priced.option, context)) ?? []),
  ];
}
