import { roundTo } from './numbers';

export type TemperatureUnit = 'C' | 'F';
export type CapacityUnit = 'L' | 'USgal';

export const TEMPERATURE_SYMBOLS: Record<TemperatureUnit, string> = { C: '°C', F: '°F' };
export const CAPACITY_SYMBOLS: Record<CapacityUnit, string> = { L: 'L', USgal: 'US gal' };

const LITERS_PER_US_GALLON = 3.785;

export function roundTemperature(celsius: number): number {
  return roundTo(celsius, 1);
}

export function convertToCelsius(value: number, unit: TemperatureUnit): number {
  return roundTemperature(unit === 'C' ? value : ((value - 32) * 5) / 9);
}

/** In °F, the roundest value that converts back to `celsius`, so that 78 °F stays 78. */
export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  if (unit === 'C') return celsius;
  const fahrenheit = (celsius * 9) / 5 + 32;
  const roundCandidates = [Math.round(fahrenheit), Math.round(fahrenheit * 2) / 2];
  return (
    roundCandidates.find((candidate) => convertToCelsius(candidate, 'F') === celsius) ??
    roundTo(fahrenheit, 1)
  );
}

export function convertToLiters(value: number, unit: CapacityUnit): number {
  return unit === 'L' ? value : value * LITERS_PER_US_GALLON;
}

export function convertCapacity(value: number, from: CapacityUnit, to: CapacityUnit): number {
  return from === to ? value : convertToLiters(value, from) / convertToLiters(1, to);
}
