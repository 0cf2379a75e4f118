import type { ProductSubscription } from 'react-native-iap';
import type { Product } from '../Billing';

export interface Subscription {
  product: Product;
  /** The offers to pass to Google Play. Empty on iOS. */
  subscriptionOffers: { sku: string; offerToken: string }[];
}

const PERIOD_UNITS: Record<string, Product['period']['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Parses a duration such as `P1Y`. */
function parseBillingPeriod(billingPeriod: string): Product['period'] {
  const [, count, designator = ''] =
    billingPeriod.match(/^P(\d+)([DWMY])$/) ?? [];
  const unit = PERIOD_UNITS[designator];
  if (!unit) {
    throw new Error(`Unsupported billingPeriod=${billingPeriod}`);
  }
  return { unit, count: Number(count) };
}

/** Reads the regular price and period, which the two stores report in different fields. */
export function parseSubscription(item: ProductSubscription): Subscription {
  const productId = item.id;
  if (item.platform === 'ios') {
    const unit = item.subscriptionPeriodUnitIOS;
    if (!unit || unit === 'empty') {
      throw new Error(`productId=${productId} has no subscription period`);
    }
    const period = { unit, count: Number(item.subscriptionPeriodNumberIOS) };
    return {
      product: { productId, localizedPrice: item.displayPrice, period },
      subscriptionOffers: [],
    };
  }

  // Only a base plan has a single pricing phase. displayPrice can be that of a trial.
  const basePlan = item.subscriptionOffers.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase || !basePlan.offerTokenAndroid) {
    throw new Error(`productId=${productId} has no active base plan`);
  }
  return {
    product: {
      productId,
      localizedPrice: phase.formattedPrice,
      period: parseBillingPeriod(phase.billingPeriod),
    },
    subscriptionOffers: [
      { sku: productId, offerToken: basePlan.offerTokenAndroid },
    ],
  };
}
