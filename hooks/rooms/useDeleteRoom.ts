import { useCommand } from '@/hooks/useCommand';
import { deleteRoom } from '@/lib/domain/rooms/commands';
import type { Room } from '@/lib/domain/schemas';

/** Resolves with whether the room was deleted. */
export function useDeleteRoom(): (room: Room) => Promise<boolean> {
  const runCommand = useCommand();
  return async ({ id, name }) =>
    (await runCommand(deleteRoom, { roomId: id }, { message: `Deleted ${name}` })) !== null;
}
