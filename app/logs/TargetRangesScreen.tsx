import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { MissingTankSheet } from '@/components/logs/MissingTankSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldFrame';
import { FormNumberField } from '@/components/ui/FormControls';
import { SheetScreen } from '@/components/ui/SheetScreen';
import {
  createTargetRangesSchema,
  RANGED_READINGS,
  toTargetRangesFormValues,
} from '@/hooks/logs/targetRangesForm';
import { useCommand } from '@/hooks/useCommand';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { READING_DEFINITIONS } from '@/lib/domain/logs/readings';
import { getReadingUnit } from '@/lib/domain/logs/readingText';
import { updateTank } from '@/lib/domain/tanks/commands';
import { findTank } from '@/lib/domain/tanks/selectors';

const BOUNDS = ['min', 'max'] as const;

export function TargetRangesScreen({ route, navigation }: ScreenProps<'TargetRanges'>) {
  const { tankId } = route.params;
  const format = useFormat();
  const runCommand = useCommand({ isSingleUse: true });
  const tank = useRecords((records) => findTank(records, tankId));
  const schema = useMemo(() => createTargetRangesSchema(format), [format]);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: tank && toTargetRangesFormValues(format, tank),
  });
  const { isDirty } = formState;
  if (!tank) return <MissingTankSheet title="Target ranges" />;

  const submitForm = handleSubmit(async (targets) => {
    const options = { message: 'Target ranges saved' };
    if (await runCommand(updateTank, { tankId, ...targets }, options)) navigation.goBack();
  });

  return (
    <SheetScreen
      title="Target ranges"
      subtitle={tank.name}
      isDirty={isDirty}
      footer={<Button label="Save ranges" onPress={submitForm} />}
    >
      <AppText variant="meta">
        A reading outside its range is flagged. Any ammonia or nitrite always is.
      </AppText>
      {RANGED_READINGS.map((reading) => (
        <FieldRow key={reading}>
          {BOUNDS.map((bound) => (
            <FormNumberField
              key={bound}
              control={control}
              name={`${reading}.${bound}`}
              label={`${READING_DEFINITIONS[reading].label} ${bound}`}
              placeholder="Any"
              suffix={getReadingUnit(format, reading) || undefined}
              className="flex-1"
            />
          ))}
        </FieldRow>
      ))}
    </SheetScreen>
  );
}
