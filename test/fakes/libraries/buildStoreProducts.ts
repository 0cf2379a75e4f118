import type {
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'react-native-iap';

export const PRODUCT_ID = 'pro.yearly';

const commonFields = {
  id: PRODUCT_ID,
  type: 'subs',
  title: 'Pro',
  description: '',
  currency: 'JPY',
} as const;

export function buildAppStoreProduct(
  fields: Partial<ProductSubscriptionIOS> = {},
): ProductSubscriptionIOS {
  return {
    ...commonFields,
    platform: 'ios',
    displayPrice: '¥2,400',
    displayNameIOS: 'Pro',
    introductoryPricePaymentModeIOS: 'empty',
    isFamilyShareableIOS: false,
    jsonRepresentationIOS: '{}',
    typeIOS: 'auto-renewable-subscription',
    subscriptionPeriodNumberIOS: '1',
    subscriptionPeriodUnitIOS: 'year',
    ...fields,
  };
}

export function buildPlayOffer(
  offerToken: string,
  phases: { formattedPrice: string; billingPeriod: string }[],
): SubscriptionOffer {
  const pricingPhaseList = phases.map(phase => ({
    ...phase,
    billingCycleCount: 0,
    priceAmountMicros: '0',
    priceCurrencyCode: 'JPY',
    recurrenceMode: 1,
  }));
  return {
    id: offerToken,
    type: 'promotional',
    displayPrice: '',
    price: 0,
    offerTokenAndroid: offerToken,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

const yearlyPhase = { formattedPrice: '¥2,400', billingPeriod: 'P1Y' };
const trialPhase = { formattedPrice: 'Free', billingPeriod: 'P1W' };

/** By default a trial offer precedes the base plan, whose token is `base-token`. */
export function buildPlayProduct(
  subscriptionOffers = [
    buildPlayOffer('trial-token', [trialPhase, yearlyPhase]),
    buildPlayOffer('base-token', [yearlyPhase]),
  ],
): ProductSubscriptionAndroid {
  return {
    ...commonFields,
    platform: 'android',
    displayPrice: 'Free',
    nameAndroid: 'Pro',
    subscriptionOffers,
  };
}
