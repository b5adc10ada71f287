import { WEEKDAY_NAMES } from '../../files/week';
import { PAGE_SIZE } from '../paging';

export interface Query {
  operationName: string;
  query: string;
  variables: Record<string, unknown>;
}

const SPECIAL = 'specialId specialName menuType payByBankIncentiveEnabled';
const COUNTS = 'quantity totalQuantity { enabled quantity } totalSpend { enabled } totalWeight { enabled }';

const PRODUCT = `
  id DispensaryID Name cName brandName type subcategory strainType Status medicalOnly comingSoon
  Options recPrices recSpecialPrices optionsBelowThreshold
  manualInventory { option inventory }
  POSMetaData { children { option quantityAvailable } }
  specialData {
    saleSpecials { ${SPECIAL} discount percentDiscount dollarDiscount targetPrice eligibleProductOptions }
    bogoSpecials {
      ${SPECIAL} endStamp isRecurring applyRewardsToConditions
      qualifyingOptions qualifyingConditionOptions qualifyingRewardOptions
      totalSpend { enabled } totalWeight { enabled }
      discountBundle { enabled discountType value }
      itemsForAPrice { enabled value }
      bogoConditions { ${COUNTS} }
      bogoRewards { ${COUNTS} discountType discountAmount targetPrice applicationRules { applicationType quantity } }
    }
  }`;

const DISPENSARY = `
  id cName name phone status recDispensary
  location { ln1 city state zipcode geometry { coordinates } }
  hoursSettings { inStorePickup { effectiveHours { ${WEEKDAY_NAMES.map((day) => `${day} { active start end }`).join(' ')} } } }
  taxConfig { taxes { rate recreational stages { op type } } }`;

function toQuery(operationName: string, rest: string, variables: Query['variables']): Query {
  return { operationName, query: `query ${operationName}${rest}`.replace(/\s+/g, ' '), variables };
}

export function dispensariesQuery(filter: Record<string, string | number>): Query {
  return toQuery(
    'FilteredDispensaries',
    `($dispensaryFilter: dispensariesFilterInput!) { filteredDispensaries(filter: $dispensaryFilter) { ${DISPENSARY} } }`,
    { dispensaryFilter: filter },
  );
}

/** `page` counts from 0. */
export function productsQuery(dispensaryId: string, page: number): Query {
  const productsFilter = {
    dispensaryId,
    pricingType: 'rec',
    Status: 'Active',
    types: [],
    platformType: 'ONLINE_MENU',
    isKioskMenu: false,
    bypassOnlineThresholds: false,
    removeProductsBelowOptionThresholds: true,
  };
  return toQuery(
    'FilteredProducts',
    `($productsFilter: productsFilterInput!, $page: Int, $perPage: Int) {
      filteredProducts(filter: $productsFilter, page: $page, perPage: $perPage) {
        products { ${PRODUCT} } queryInfo { totalCount totalPages }
      }
    }`,
    { productsFilter, page, perPage: PAGE_SIZE },
  );
}

/** The filter is written out, since the name of its type is not known. */
export function specialsQuery(dispensaryId: string): Query {
  return toQuery(
    'FilteredSpecials',
    ` { filteredSpecials(filter: { dispensaryId: ${JSON.stringify(dispensaryId)}, current: true, platformType: "ONLINE_MENU" }) {
      specials { _id isRecurring recurring { days startTime endTime } startStamp endStamp }
    } }`,
    {},
  );
}
