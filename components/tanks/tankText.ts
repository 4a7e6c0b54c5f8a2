import type { Tank } from '@/lib/domain/schemas';
import type { Formatter } from '@/lib/utils/formatter';
import { joinDetails } from '@/lib/utils/text';
import { TEMPERATURE_SYMBOLS } from '@/lib/utils/units';

/** "75 L · 25–27 °C"; empty when neither is set. */
export function describeTank(format: Formatter, tank: Tank): string {
  const temperatureRange = format.formatTemperatureRange(tank.tempMinC, tank.tempMaxC);
  return joinDetails(
    tank.capacityValue !== null && format.formatCapacity(tank.capacityValue, tank.capacityUnit),
    temperatureRange && `${temperatureRange}\u00a0${TEMPERATURE_SYMBOLS[format.temperatureUnit]}`
  );
}
