import { MessageView } from '@/components/ui/MessageView';
import { SheetScreen } from '@/components/ui/SheetScreen';

/** Replaces a sheet whose tank was removed by an undo or a sync. */
export function MissingTankSheet({ title }: { title: string }) {
  return (
    <SheetScreen title={title}>
      <MessageView isPlain kind="noMatch" title="This tank no longer exists" />
    </SheetScreen>
  );
}
