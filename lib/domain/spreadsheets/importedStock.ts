import type { Counts } from '@/lib/domain/schemas';
import type { GroupFields } from '@/lib/domain/stock/groups';
import type { TankFields } from '@/lib/domain/tanks/commands';

import { getNameKey } from './tankKeys';

export type ImportedTankFields = Partial<Omit<TankFields, 'name' | 'roomId' | 'targetRanges'>>;

export type ImportedGroup = Pick<GroupFields, 'commonName' | 'variant' | 'ageClass'> &
  Partial<Omit<GroupFields, 'tankId' | 'broodId' | 'speciesRef'>> & { counts: Counts };

export interface ImportedTank {
  /** Empty for an unassigned tank. */
  roomName: string;
  name: string;
  /** Distinguishes tanks that have the same room and name; 1 for the first. */
  ordinal: number;
  fields: ImportedTankFields;
  groups: ImportedGroup[];
}

/** The names from which version 1.0.0, which read no headings and no genus, derived a row's id. */
export interface FormerNames {
  roomName: string;
  tankName: string;
  commonName: string;
}

export interface ImportedStock {
  /** Rooms that have a row of their own, with no tank. */
  emptyRoomNames: string[];
  tanks: ImportedTank[];
  /** Every row's, in the spreadsheet's order. Empty when none can differ from the current names. */
  formerNames: Map<ImportedGroup, FormerNames>;
  /** The tank cells of the room headings, which version 1.0.0 imported as empty tanks. */
  formerTankNames: string[];
}

export function getTankKey(tank: Pick<ImportedTank, 'roomName' | 'name' | 'ordinal'>): string {
  return getNameKey(tank.roomName, tank.name, tank.ordinal);
}
