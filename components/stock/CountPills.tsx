import { Pill } from '@/components/ui/Pill';
import { describeGenderCount } from '@/hooks/stock/wording';
import { useFormat } from '@/hooks/useFormat';
import { GENDERS, type Counts } from '@/lib/domain/schemas';

import { GENDER_APPEARANCES } from './appearance';

/** One pill per non-empty bucket, for use inside `PillRow`. */
export function CountPills({ counts }: { counts: Counts }) {
  const format = useFormat();
  return GENDERS.filter((gender) => counts[gender] > 0).map((gender) => {
    const description = describeGenderCount(gender, counts[gender], format);
    return gender === 'unsexed' ? (
      <Pill key={gender} label={description} />
    ) : (
      <Pill
        key={gender}
        {...GENDER_APPEARANCES[gender]}
        label={format.formatNumber(counts[gender])}
        accessibilityLabel={description}
      />
    );
  });
}
