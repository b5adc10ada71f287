import type { DealNeed, Order } from '@eighth-mile/core';

/** Something for each order and deal needed. The one by price is made at once, and the others when first wanted. */
export class ByOrder<Value> {
  private readonly make: (order: Order, need: DealNeed | null) => Value;
  private readonly byPrice: Value;
  private readonly others = new Map<string, Value>();

  constructor(make: (order: Order, need: DealNeed | null) => Value) {
    this.make = make;
    this.byPrice = make('price', null);
  }

  get(order: Order, need: DealNeed | null): Value {
    if (order === 'price' && need === null) return this.byPrice;
    const key = `${order} ${need}`;
    let value = this.others.get(key);
    if (value === undefined) this.others.set(key, (value = this.make(order, need)));
    return value;
  }
}
