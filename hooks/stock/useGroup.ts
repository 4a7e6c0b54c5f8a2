import { useRecords } from '@/hooks/useRecords';
import { findGroup, type StockGroup } from '@/lib/domain/stock/selectors';

export function useGroup(groupId: string | undefined): StockGroup | undefined {
  return useRecords((records) => (groupId ? findGroup(records, groupId) : undefined));
}
