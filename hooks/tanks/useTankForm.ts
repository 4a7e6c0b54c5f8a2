import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

import { useFormat } from '@/hooks/useFormat';
import type { Tank } from '@/lib/domain/schemas';
import { createTemperatureField } from '@/lib/utils/formFields';
import type { TemperatureUnit } from '@/lib/utils/units';

import {
  createTankFormSchema,
  formatTemperatureInput,
  getTankFormDefaults,
  type TankFormInput,
  type TankFormOutput,
} from './tankFormSchema';

export function useTankForm(initialTank: Partial<Tank>) {
  const format = useFormat();
  const defaultValues = getTankFormDefaults(format, initialTank);
  const form = useForm<TankFormInput, unknown, TankFormOutput>({
    defaultValues,
    resolver: (values, context, options) =>
      zodResolver(createTankFormSchema(format, values))(values, context, options),
  });
  const generatedTexts = useRef({
    tempMinC: defaultValues.tempMinC,
    tempMaxC: defaultValues.tempMaxC,
  });

  /**
   * Converts the temperatures to `unit`. A value that the keeper typed and that is valid in `unit`
   * stays as it is, because they typed it before choosing its unit.
   */
  function changeTemperatureUnit(unit: TemperatureUnit) {
    const previousUnit = form.getValues('temperatureUnit');
    form.setValue('temperatureUnit', unit, { shouldDirty: true });
    for (const name of ['tempMinC', 'tempMaxC'] as const) {
      const text = form.getValues(name);
      const isTyped = text !== generatedTexts.current[name];
      if (isTyped && createTemperatureField(format, unit).safeParse(text).success) continue;
      const celsius = createTemperatureField(format, previousUnit).safeParse(text);
      if (!celsius.success) continue;
      generatedTexts.current[name] = formatTemperatureInput(format, celsius.data, unit);
      form.setValue(name, generatedTexts.current[name]);
    }
    if (form.formState.isSubmitted) void form.trigger();
  }

  return { form, changeTemperatureUnit };
}
