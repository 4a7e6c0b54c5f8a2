import { US_LOCALE } from '@/dev/testing/locales';
import { createCounts } from '@/dev/testing/stockFixtures';
import { createFormatter } from '@/lib/utils/formatter';

import { describeOffer } from './wording';

test.each([
  [null, '30 fish'],
  [10, '10 of 30 fish'],
  [30, '30 fish'],
  [40, '30 fish'],
])('30 fish with saleQuantity %p are described as %p', (saleQuantity, expected) => {
  const offer = { ...createCounts(10, 20, 0), saleQuantity, askingPrice: null };
  expect(describeOffer(offer, createFormatter(US_LOCALE))).toBe(expected);
});
