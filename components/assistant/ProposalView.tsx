import CircleSlash from 'lucide-react-native/icons/circle-slash';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { usePhotoRequest } from '@/components/photos/usePhotoRequest';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow, FooterBar } from '@/components/ui/FooterBar';
import { useListContentStyle } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useProposal } from '@/hooks/assistant/useProposal';
import { describeError } from '@/hooks/errorMessages';
import { useFormat } from '@/hooks/useFormat';
import type { AiCommand } from '@/lib/store/assistantHistory';

import { getOperationAppearance } from './operationAppearance';
import { OperationCard } from './OperationCard';
import { PromptBubble } from './PromptBubble';

interface ProposalViewProps {
  command: AiCommand;
  composer: ReactNode;
  onFinish: (status: 'applied' | 'rejected') => void;
}

export function ProposalView({ command, composer, onFinish }: ProposalViewProps) {
  const { formatCount } = useFormat();
  const { requestPhotos, photoSheet } = usePhotoRequest();
  const proposal = useProposal(command, requestPhotos);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  async function handleConfirm() {
    if (await proposal.confirmProposal()) onFinish('applied');
  }

  function handleReject() {
    proposal.rejectProposal();
    onFinish('rejected');
  }

  return (
    <>
      <FlatList
        data={proposal.valid}
        keyExtractor={({ index }) => String(index)}
        initialNumToRender={6}
        contentContainerStyle={useListContentStyle()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-3">
            <PromptBubble prompt={command.prompt} />
            {proposal.dropped.map(({ operation, index, error }) => (
              <Banner
                key={index}
                icon={CircleSlash}
                title={`Left out: ${getOperationAppearance(operation).title}`}
                message={describeError(error)}
              />
            ))}
            <SectionHeader title={formatCount(proposal.valid.length, 'proposed change')} />
          </View>
        }
        renderItem={({ item }) => (
          <OperationCard preview={item} onToggle={() => proposal.toggleOperation(item.index)} />
        )}
      />
      <FooterBar>
        {/* Above the keyboard, a small phone has room for either these buttons or the cards. */}
        {!isKeyboardVisible && (
          <ButtonRow>
            <Button variant="secondary" label="Reject" onPress={handleReject} />
            <Button
              label={`Confirm ${formatCount(proposal.includedCount, 'change')}`}
              className="flex-1"
              isDisabled={proposal.includedCount === 0}
              onPress={handleConfirm}
            />
          </ButtonRow>
        )}
        {composer}
      </FooterBar>
      {photoSheet}
    </>
  );
}
