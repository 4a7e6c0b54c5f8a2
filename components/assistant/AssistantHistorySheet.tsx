import History from 'lucide-react-native/icons/history';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { getRowPosition } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { MessageView } from '@/components/ui/MessageView';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Pill } from '@/components/ui/Pill';
import { SheetList } from '@/components/ui/SheetBody';
import { useAssistantHistory } from '@/hooks/assistant/useAssistantHistory';
import { showError } from '@/hooks/errorMessages';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/lib/utils/text';

const STATUS_PILLS = {
  proposed: { label: 'Not confirmed', tone: 'amber' },
  applied: { label: 'Applied', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'gray' },
  failed: { label: 'No result', tone: 'red' },
} as const;

interface AssistantHistorySheetProps {
  isVisible: boolean;
  onChoose: (prompt: string) => void;
  onClose: () => void;
}

export function AssistantHistorySheet({
  isVisible,
  onChoose,
  onClose,
}: AssistantHistorySheetProps) {
  const { formatDay, formatTime, formatCount } = useFormat();
  const history = useAssistantHistory();
  const { commands } = useStore(history.state);
  const hasCommands = commands.length > 0;

  function choosePrompt(prompt: string) {
    onChoose(prompt);
    onClose();
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title="History"
      subtitle={hasCommands ? 'Tap a sentence to use it again' : undefined}
      isList
      footer={
        hasCommands && (
          <Button
            variant="secondary"
            label="Clear history"
            onPress={() => history.clearCommands().catch(showError)}
          />
        )
      }
      onClose={onClose}
    >
      <SheetList
        data={commands}
        keyExtractor={(command) => command.id}
        ListEmptyComponent={
          <MessageView
            isPlain
            icon={History}
            tone="gray"
            title="Nothing said yet"
            message="Your sentences are listed here, on this device only."
          />
        }
        renderItem={({ item: { prompt, createdAt, proposedOps, status }, index }) => (
          <ListRow
            position={getRowPosition(index, commands.length)}
            title={prompt}
            subtitle={joinDetails(
              `${formatDay(createdAt)}, ${formatTime(createdAt)}`,
              proposedOps.length > 0 && formatCount(proposedOps.length, 'change')
            )}
            trailing={<Pill {...STATUS_PILLS[status]} />}
            onPress={() => choosePrompt(prompt)}
          />
        )}
      />
    </ModalSheet>
  );
}
