import { RecordThumbnail } from '@/components/photos/RecordThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CheckMark } from '@/components/ui/Checkbox';
import { CountedContent } from '@/components/ui/CountLabel';
import { useIsLargeText } from '@/components/ui/layout';
import type { RowInteractionProps } from '@/components/ui/rowInteraction';
import { AGE_CLASS_LABELS, describeAge, describeCounts } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { getGroupName, type StockGroup } from '@/lib/domain/stock/selectors';
import { joinDetails } from '@/lib/utils/text';

import { GroupPills } from './GroupPills';

export interface GroupCardProps extends RowInteractionProps {
  group: StockGroup;
  /** Replaces the visible name, as under a species heading. */
  title?: string;
  /** Replaces the scientific name, in a list that spans tanks. */
  tankName?: string;
  /** Shows the group's picture instead of its count pills, below a header that has the counts. */
  isSummary?: boolean;
}

export function GroupCard({
  group,
  title,
  tankName,
  isSummary = false,
  ...interaction
}: GroupCardProps) {
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const scientificName = tankName ? null : group.scientificName;
  const details = joinDetails(
    tankName,
    AGE_CLASS_LABELS[group.ageClass],
    group.bornAt && describeAge(group.bornAt, new Date(), format)
  );
  const labelParts = [
    getGroupName(group),
    details,
    describeCounts(group, format),
    group.status === 'archived' ? 'archived' : group.listForSale && 'for sale',
    group.needsRecount && 'needs a recount',
  ];
  return (
    <Card
      className="flex-row items-center gap-3"
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      {...interaction}
    >
      {interaction.isSelected !== undefined && <CheckMark isChecked={interaction.isSelected} />}
      {isSummary && !isLargeText && (
        <RecordThumbnail
          ownerId={group.id}
          isEmpty={group.total === 0}
          className="size-16 rounded-xl"
        />
      )}
      <CountedContent count={group.total}>
        <AppText variant="cardTitle" numberOfLines={isSummary ? undefined : 3}>
          {title ?? getGroupName(group)}
        </AppText>
        <AppText variant="meta">
          {!!scientificName && (
            <AppText variant="meta" className="italic">
              {scientificName}
              {' · '}
            </AppText>
          )}
          {details}
        </AppText>
        <GroupPills group={group} hasCounts={!isSummary} />
      </CountedContent>
    </Card>
  );
}
