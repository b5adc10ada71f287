import { sellerNumbersIn, type License } from '../../catalog/licenses';
import type { FoundStore } from '../providers/provider';
import { isSamePlace, partsOf, type AddressParts } from './address';

export type LicenseMatch = { store: FoundStore } & (
  { license: License; reason?: undefined } | { license?: undefined; reason: string }
);

interface Listed extends License {
  parts: AddressParts;
}

interface Claim {
  store: FoundStore;
  license: License;
  /** How many of the number and the address point to the licence. */
  strength: number;
}

const numbersOf = (licenses: readonly License[]): string => licenses.map(({ number }) => number).join(', ');

/** Of several licences, those that pass, if any does. */
function narrow(licenses: Listed[], passes: (license: Listed) => boolean): Listed[] {
  return licenses.some(passes) ? licenses.filter(passes) : licenses;
}

function claimOf(
  store: FoundStore,
  listed: readonly Listed[],
): Claim | { store: FoundStore; reason: string } {
  if (store.ruledOut) return { store, reason: store.ruledOut };
  const parts = partsOf({ ...store, street: store.address });
  const numbers = store.licenseNumbers.flatMap(sellerNumbersIn);
  const stated = listed.filter(({ number }) => numbers.includes(number));
  const here = listed.filter((license) => isSamePlace(license.parts, parts));

  // A provider may still show the number that a store had before its present one.
  const active = [...stated, ...here].filter((license) => license.active);
  const byNumber = narrow([...new Set(active)], (license) => stated.includes(license));
  const byAddress = narrow(byNumber, (license) => here.includes(license));
  const fitting = narrow(byAddress, (license) => parts.unit !== '' && license.parts.unit === parts.unit);

  const [license] = fitting;
  if (fitting.length > 1) return { store, reason: `ambiguous: it fits the licences ${numbersOf(fitting)}` };
  if (license)
    return { store, license, strength: Number(stated.includes(license)) + Number(here.includes(license)) };
  const [lapsed] = [...stated, ...here];
  const reason = lapsed
    ? `the state lists licence ${lapsed.number} as "${lapsed.status}"`
    : 'no active licence has its number or address';
  return { store, reason };
}

/** Gives each store its active licence, by number or else by address, and each licence at most one store. */
export function matchLicenses(stores: readonly FoundStore[], licenses: readonly License[]): LicenseMatch[] {
  const listed = licenses.map((license) => ({ ...license, parts: partsOf(license) }));
  const outcomes = stores.map((store) => claimOf(store, listed));
  const claims = outcomes.filter((outcome) => 'license' in outcome);

  return outcomes.map((outcome) => {
    if ('reason' in outcome) return outcome;
    const { store, license, strength } = outcome;
    const rivals = claims.filter((claim) => claim !== outcome && claim.license === license);
    const better = rivals.find((claim) => claim.strength > strength);
    if (better) return { store, reason: `licence ${license.number} fits ${better.store.menuId} better` };
    const equal = rivals.find((claim) => claim.strength === strength);
    if (equal)
      return { store, reason: `ambiguous: licence ${license.number} also fits ${equal.store.menuId}` };
    return { store, license };
  });
}
