import type { ComponentType } from 'react';

import { describeGroupInTank } from '@/hooks/stock/wording';
import { useAllRecords } from '@/hooks/useRecords';
import { findGroup, type StockGroup } from '@/lib/domain/stock/selectors';

import { MissingRecordSheet } from './MissingRecord';

export interface GroupSheetProps {
  group: StockGroup;
  heading: { title: string; subtitle: string };
}

interface GroupSheetLoaderProps {
  groupId: string;
  title: string;
  sheet: ComponentType<GroupSheetProps>;
}

/** Renders `sheet` with the group, or a message when the group no longer exists. */
export function GroupSheetLoader({ groupId, title, sheet: Sheet }: GroupSheetLoaderProps) {
  const records = useAllRecords();
  const group = findGroup(records, groupId);
  if (!group) return <MissingRecordSheet title={title} noun="group" />;
  const heading = { title, subtitle: describeGroupInTank(records, group) };
  return <Sheet key={group.id} group={group} heading={heading} />;
}
