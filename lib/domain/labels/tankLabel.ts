import createQrCode from 'qrcode-generator';

import type { Records } from '@/lib/domain/records';
import type { Tank } from '@/lib/domain/schemas';
import { getGroupName, listActiveGroupsInTank } from '@/lib/domain/stock/selectors';
import { findRoomOfTank } from '@/lib/domain/tanks/selectors';

import { getTankLink } from './tankLink';

const MAX_INHABITANT_LINE_COUNT = 3;
/** The blank margin that the QR standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

export interface TankLabel {
  name: string;
  roomName: string;
  /** No counts: they would be stale within days. */
  inhabitantLines: string[];
  qrCode: { viewBox: string; path: string };
}

function drawQrCode(text: string): TankLabel['qrCode'] {
  // Level Q still reads with a quarter of the code smudged by water.
  const code = createQrCode(0, 'Q');
  code.addData(text);
  code.make();
  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row++) {
    for (let column = 0; column < moduleCount; column++) {
      if (code.isDark(row, column)) path += `M${column} ${row}h1v1h-1z`;
    }
  }
  const size = moduleCount + 2 * QUIET_ZONE_SIZE;
  return { viewBox: `${-QUIET_ZONE_SIZE} ${-QUIET_ZONE_SIZE} ${size} ${size}`, path };
}

export function buildTankLabel(records: Records, tank: Tank): TankLabel {
  const names = [...new Set(listActiveGroupsInTank(records, tank.id).map(getGroupName))];
  const shownCount = MAX_INHABITANT_LINE_COUNT - 1;
  return {
    name: tank.name,
    roomName: findRoomOfTank(records, tank)?.name ?? '',
    inhabitantLines:
      names.length > MAX_INHABITANT_LINE_COUNT
        ? [...names.slice(0, shownCount), `and ${names.length - shownCount} more`]
        : names,
    qrCode: drawQrCode(getTankLink(tank.id)),
  };
}
