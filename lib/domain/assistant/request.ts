import { formatISO } from 'date-fns/formatISO';

import type { AssistantRequest } from '@/lib/api/backendClient';
import type { Records } from '@/lib/domain/records';
import { selectRooms } from '@/lib/domain/rooms/selectors';
import { pickCounts } from '@/lib/domain/stock/counts';
import { selectActiveGroups } from '@/lib/domain/stock/selectors';
import { findRoomOfTank, selectTanks } from '@/lib/domain/tanks/selectors';
import { compareStrings } from '@/lib/utils/text';

type AssistantContext = AssistantRequest['context'];

export const MAX_PROMPT_LENGTH = 1000;
const MAX_PHOTO_COUNT = 5000;
const MAX_CAPTION_LENGTH = 120;

/** Names, counts and photo captions only: never a cost, price, source, note or buyer. */
export function buildAssistantContext(
  records: Records,
  now: Date,
  { temperatureUnit, capacityUnit }: Pick<AssistantContext, 'temperatureUnit' | 'capacityUnit'>
): AssistantContext {
  return {
    now: formatISO(now),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    temperatureUnit,
    capacityUnit,
    rooms: selectRooms(records).map(({ id, name }) => ({ id, name })),
    tanks: selectTanks(records).map((tank) => ({
      id: tank.id,
      name: tank.name,
      roomId: findRoomOfTank(records, tank)?.id ?? null,
    })),
    groups: selectActiveGroups(records).map((group) => {
      const { id, tankId, commonName, variant, ageClass } = group;
      return { id, tankId, commonName, variant, ageClass, ...pickCounts(group) };
    }),
    photos: records.photo
      .listUndeleted()
      .sort((left, right) => compareStrings(right.takenAt, left.takenAt))
      .slice(0, MAX_PHOTO_COUNT)
      .map(({ id, ownerType, ownerId, caption, takenAt }) => ({
        id,
        ownerType,
        ownerId,
        takenAt,
        caption: Array.from(caption).slice(0, MAX_CAPTION_LENGTH).join(''),
      })),
  };
}
