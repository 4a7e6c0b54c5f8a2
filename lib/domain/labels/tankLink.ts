import type { Records } from '@/lib/domain/records';
import type { Tank } from '@/lib/domain/schemas';
import { findTank } from '@/lib/domain/tanks/selectors';

/** Printed labels carry this link, so every later release must read it. */
export function getTankLink(tankId: string): string {
  return `shoalbook://tanks/${tankId}`;
}

export function parseTankLink(text: string): string | undefined {
  return /^shoalbook:\/\/tanks\/([0-9a-f-]{36})\/?$/.exec(text.trim().toLowerCase())?.[1];
}

export type ScanResult =
  { kind: 'tank' | 'deletedTank'; tank: Tank } | { kind: 'unknownTank' | 'otherCode' };

export function resolveScannedCode(records: Records, text: string): ScanResult {
  const tankId = parseTankLink(text);
  if (!tankId) return { kind: 'otherCode' };
  const tank = records.tank.get(tankId);
  if (!tank) return { kind: 'unknownTank' };
  return { kind: findTank(records, tankId) ? 'tank' : 'deletedTank', tank };
}
