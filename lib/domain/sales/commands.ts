import { addHours } from 'date-fns/addHours';

import {
  createBulkCommand,
  createRecord,
  requireRecord,
  updateRecord,
  type Command,
} from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import type { Counts, Sale } from '@/lib/domain/schemas';
import { undeleteGroup } from '@/lib/domain/stock/adjustments';
import { assertAvailable, pickCounts } from '@/lib/domain/stock/counts';
import { getNextEventTimestamp } from '@/lib/domain/stock/history';
import { requireGroup } from '@/lib/domain/stock/selectors';
import { toCalendarDate } from '@/lib/utils/dates';
import { roundMoney } from '@/lib/utils/money';

export const UNDO_WINDOW_HOURS = 24;

type SaleDetails = Partial<Pick<Sale, 'soldAt' | 'buyerNote' | 'channel'>>;

export type NewSale = { groupId: string; counts: Counts } & Pick<Sale, 'price' | 'currency'> &
  SaleDetails;

export const markSold: Command<NewSale> = (records, input, context) => {
  const group = requireGroup(records, input.groupId);
  assertAvailable(group, input.counts);
  const sale = createRecord(
    'sale',
    {
      ...pickCounts(input.counts),
      stockGroupId: group.id,
      tankId: group.tankId,
      price: roundMoney(input.price, input.currency),
      currency: input.currency,
      buyerNote: input.buyerNote ?? '',
      channel: input.channel ?? '',
      soldAt: input.soldAt ?? toCalendarDate(context.now),
      undone: false,
      undoneAt: null,
      createdAt: getNextEventTimestamp(records, group.id, context.now),
    },
    context
  );
  return { sale: [sale] };
};

export const markSoldInBulk = createBulkCommand(markSold);

export const updateSale: Command<{ saleId: string; price?: number } & SaleDetails> = (
  records,
  { saleId, price, ...details },
  context
) => {
  const sale = requireRecord(records, 'sale', saleId);
  const fields = { ...details, price: roundMoney(price ?? sale.price, sale.currency) };
  return { sale: [updateRecord('sale', sale, fields, context)] };
};

export function canUndoSale(sale: Sale, now: Date): boolean {
  return !sale.undone && now <= addHours(sale.createdAt, UNDO_WINDOW_HOURS);
}

export const undoSale: Command<{ saleId: string }> = (records, { saleId }, context) => {
  const sale = requireRecord(records, 'sale', saleId);
  if (sale.undone) {
    throw new DomainError({ code: 'alreadyDone' }, `sale ${saleId} is already undone`);
  }
  if (!canUndoSale(sale, context.now)) {
    throw new DomainError(
      { code: 'saleUndoExpired' },
      `sale ${saleId} created at ${sale.createdAt} is over ${UNDO_WINDOW_HOURS} hours old`
    );
  }
  const undoneAt = getNextEventTimestamp(records, sale.stockGroupId, context.now);
  return {
    ...undeleteGroup(requireGroup(records, sale.stockGroupId), context),
    sale: [updateRecord('sale', sale, { undone: true, undoneAt }, context)],
  };
};
