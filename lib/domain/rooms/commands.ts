import {
  createRecord,
  deleteRecord,
  requireRecord,
  updateRecord,
  type Command,
} from '@/lib/domain/command';
import { DomainError } from '@/lib/domain/errors';
import { listTanksInRoom } from '@/lib/domain/tanks/selectors';

import { selectRooms } from './selectors';

export const createRoom: Command<{ name: string; id?: string }> = (records, fields, context) => {
  const sortOrder = (selectRooms(records).at(-1)?.sortOrder ?? -1) + 1;
  return { room: [createRecord('room', { ...fields, sortOrder }, context)] };
};

export const renameRoom: Command<{ roomId: string; name: string }> = (
  records,
  { roomId, name },
  context
) => ({ room: [updateRecord('room', requireRecord(records, 'room', roomId), { name }, context)] });

export const deleteRoom: Command<{ roomId: string }> = (records, { roomId }, context) => {
  const room = requireRecord(records, 'room', roomId);
  const tankCount = listTanksInRoom(records, roomId).length;
  if (tankCount > 0) {
    throw new DomainError(
      { code: 'roomHasTanks', tankCount },
      `room ${roomId} holds ${tankCount} tanks`
    );
  }
  return { room: [deleteRecord('room', room, context)] };
};

/** Moves a room to `index` of the room list. */
export const reorderRoom: Command<{ roomId: string; index: number }> = (
  records,
  { roomId, index },
  context
) => {
  const rooms = selectRooms(records).filter((room) => room.id !== roomId);
  rooms.splice(Math.max(0, index), 0, requireRecord(records, 'room', roomId));
  return {
    room: rooms.flatMap((room, sortOrder) =>
      room.sortOrder === sortOrder ? [] : [updateRecord('room', room, { sortOrder }, context)]
    ),
  };
};
