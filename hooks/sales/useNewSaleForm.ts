import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeFishCount } from '@/hooks/stock/wording';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { markSoldInBulk } from '@/lib/domain/sales/commands';
import { sumSales } from '@/lib/domain/sales/selectors';
import { pickOneFish, sumCounts } from '@/lib/domain/stock/counts';
import type { StockGroup } from '@/lib/domain/stock/selectors';
import { sumMoney } from '@/lib/utils/money';

import {
  createBagsField,
  createPriceField,
  getBagPriceText,
  SALE_DETAIL_FIELDS,
  type Bag,
} from './saleFields';
import { describeAmounts } from './wording';

export type NewSaleForm = ReturnType<typeof useNewSaleForm>;

function createBag(group: StockGroup): Bag {
  return { groupId: group.id, counts: pickOneFish(group), price: null };
}

/** Starts with one bag of one fish per group. `submitSale` closes the screen after saving. */
export function useNewSaleForm(groups: readonly StockGroup[]) {
  const navigation = useNavigation();
  const format = useFormat();
  const runCommand = useCommand({ isSingleUse: true });
  const groupsById = useMemo(() => new Map(groups.map((group) => [group.id, group])), [groups]);
  const priceField = useMemo(() => createPriceField(format), [format]);
  const form = useForm({
    resolver: zodResolver(
      z.object({ bags: createBagsField(groupsById, format), ...SALE_DETAIL_FIELDS })
    ),
    defaultValues: { bags: groups.map(createBag), soldAt: new Date(), channel: '', buyerNote: '' },
  });

  const submitSale = form.handleSubmit(async ({ bags, ...details }) => {
    const sales = bags.map((bag) => ({ ...bag, ...details, currency: format.currency }));
    const changes = await runCommand(markSoldInBulk, sales, {
      message: ({ sale = [] }) => {
        const { fishCount, amounts } = sumSales(sale);
        return `Sold ${describeFishCount(fishCount, format)} for ${describeAmounts(amounts, format.formatMoney)}`;
      },
    });
    if (changes) navigation.goBack();
  });

  /** "Sell 3 fish for $18.00". The price is omitted while any bag's price is invalid. */
  function getSubmitLabel(bags: readonly Bag[]): string {
    const fishCount = bags.reduce((count, bag) => count + sumCounts(bag.counts), 0);
    const prices = bags.flatMap((bag) => {
      const { data } = priceField.safeParse(
        getBagPriceText(bag, groupsById.get(bag.groupId), format)
      );
      return data === undefined ? [] : { amount: data, currency: format.currency };
    });
    const label = `Sell ${describeFishCount(fishCount, format)}`;
    if (prices.length < bags.length) return label;
    return `${label} for ${describeAmounts(sumMoney(prices), format.formatMoney)}`;
  }

  return { ...form, groupsById, submitSale, getSubmitLabel };
}
