import { z } from 'zod';

import { findCountsError } from '@/hooks/stock/countRules';
import { MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from '@/lib/domain/limits';
import { getAskingTotal } from '@/lib/domain/sales/selectors';
import type { Counts } from '@/lib/domain/schemas';
import { mapCounts, NO_FISH } from '@/lib/domain/stock/counts';
import type { StockGroup } from '@/lib/domain/stock/selectors';
import { toCalendarDate } from '@/lib/utils/dates';
import type { Formatter } from '@/lib/utils/formatter';
import { createMoneyField, createTextField } from '@/lib/utils/formFields';
import { getMinorDigitCount } from '@/lib/utils/money';

/** The fish of one sale record, as entered. */
export interface Bag {
  groupId: string;
  counts: Counts;
  /** Null until edited: the price then follows the asking price. */
  price: string | null;
}

export const SALE_DETAIL_FIELDS = {
  soldAt: z.date().transform(toCalendarDate),
  channel: createTextField(MAX_LABEL_LENGTH),
  buyerNote: createTextField(MAX_NOTES_LENGTH),
};

export function createPriceField(format: Formatter, currency = format.currency) {
  return createMoneyField(format, currency).pipe(z.number('Enter a price, or 0 for a gift.'));
}

/** "18" or "22.50", which `createPriceField` reads back unchanged. */
export function formatPriceInput(
  amount: number,
  format: Formatter,
  currency = format.currency
): string {
  const digitCount = Number.isInteger(amount) ? 0 : getMinorDigitCount(currency);
  return amount.toFixed(digitCount).replace('.', format.decimalMark);
}

export function getBagPriceText(
  bag: Bag,
  group: StockGroup | undefined,
  format: Formatter
): string {
  if (bag.price !== null) return bag.price;
  const amount = getAskingTotal(group?.askingPrice ?? null, bag.counts, format.currency);
  return amount === null ? '' : formatPriceInput(amount, format);
}

/** A bag may take only the fish that the earlier bags of its group have left. */
export function createBagsField(groups: ReadonlyMap<string, StockGroup>, format: Formatter) {
  const priceField = createPriceField(format);
  return z.array(z.custom<Bag>()).transform((bags, context) => {
    const remainingCounts = new Map<string, Counts>(groups);
    return bags.map((bag, index) => {
      const { groupId, counts } = bag;
      const available = remainingCounts.get(groupId) ?? NO_FISH;
      const isPartlyBagged = available !== groups.get(groupId);
      remainingCounts.set(
        groupId,
        mapCounts((gender) => Math.max(0, available[gender] - (counts[gender] || 0)))
      );
      const countsError =
        findCountsError(counts, { available: groups.get(groupId) ?? NO_FISH }) ??
        (isPartlyBagged && findCountsError(counts, { available })
          ? 'Together, this group’s bags hold more fish than it has.'
          : undefined);
      const price = priceField.safeParse(getBagPriceText(bag, groups.get(groupId), format));
      const messages = { counts: countsError, price: price.error?.issues[0]?.message };
      for (const [field, message] of Object.entries(messages)) {
        if (message) context.addIssue({ code: 'custom', path: [index, field], message });
      }
      return { groupId, counts, price: price.data ?? z.NEVER };
    });
  });
}
