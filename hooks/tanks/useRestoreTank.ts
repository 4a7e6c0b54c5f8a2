import { useCommand } from '@/hooks/useCommand';
import type { Tank } from '@/lib/domain/schemas';
import { restoreTank } from '@/lib/domain/tanks/commands';

export function useRestoreTank(): (tank: Tank) => Promise<unknown> {
  const runCommand = useCommand();
  return ({ id, name }) => runCommand(restoreTank, { tankId: id }, { message: `Restored ${name}` });
}
