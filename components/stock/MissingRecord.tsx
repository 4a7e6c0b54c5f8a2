import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SheetScreen } from '@/components/ui/SheetScreen';

const MESSAGE = 'It was deleted or undone, here or on another device.';

export function MissingRecordSheet({ title, noun }: { title: string; noun: string }) {
  return (
    <SheetScreen title={title}>
      <MessageView isPlain kind="noMatch" title={`This ${noun} is gone`} message={MESSAGE} />
    </SheetScreen>
  );
}

export function MissingGroupScreen({ leading }: { leading: 'back' | 'close' }) {
  return (
    <Screen>
      <ScreenHeader leading={leading} title="Group" />
      <ScreenScrollView>
        <MessageView kind="noMatch" title="This group is gone" message={MESSAGE} />
      </ScreenScrollView>
    </Screen>
  );
}
