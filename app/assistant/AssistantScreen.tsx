import History from 'lucide-react-native/icons/history';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AssistantHistorySheet } from '@/components/assistant/AssistantHistorySheet';
import { AssistantIntro } from '@/components/assistant/AssistantIntro';
import { PromptBubble } from '@/components/assistant/PromptBubble';
import { PromptComposer } from '@/components/assistant/PromptComposer';
import { ProposalView } from '@/components/assistant/ProposalView';
import { Banner } from '@/components/ui/Banner';
import { FooterBar } from '@/components/ui/FooterBar';
import { MessageView } from '@/components/ui/MessageView';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { HeaderButton, ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAssistantRequest } from '@/hooks/assistant/useAssistantRequest';

export function AssistantScreen() {
  const request = useAssistantRequest();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const proposedCommand = request.data?.command.status === 'proposed' && request.data.command;

  function sendPrompt(prompt: string) {
    Keyboard.dismiss();
    // After a question or a failure the sentence stays in the field, to be corrected or sent again.
    request.mutate(prompt, {
      onSuccess: ({ command }) => {
        if (command.status === 'proposed')
          setText((current) => (current.trim() === prompt ? '' : current));
      },
    });
  }

  function finishProposal(status: 'applied' | 'rejected') {
    if (status === 'rejected' && text === '') setText(request.variables ?? '');
    request.reset();
  }

  const composer = (
    <PromptComposer
      text={text}
      isSending={request.isPending}
      onChangeText={setText}
      onSend={sendPrompt}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        eyebrow="You confirm every change"
        title="Assistant"
        actions={
          <HeaderButton icon={History} label="History" onPress={() => setIsHistoryOpen(true)} />
        }
      />
      {/* The offset cancels the footer's bottom inset, which the keyboard covers. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1 }}
      >
        {proposedCommand ? (
          <ProposalView
            key={proposedCommand.id}
            command={proposedCommand}
            composer={composer}
            onFinish={finishProposal}
          />
        ) : (
          <>
            <ScreenScrollView>
              {request.isIdle ? (
                <AssistantIntro onChoose={setText} />
              ) : (
                <PromptBubble prompt={request.variables} />
              )}
              {request.isPending && (
                <MessageView kind="loading" title="Reading your sentence" isPlain />
              )}
              {request.isSuccess && (
                <Banner
                  icon={MessageCircleQuestionMark}
                  tone="blue"
                  title={request.data.question ?? 'What would you like to record?'}
                  message="Nothing has changed. Edit your sentence below and send it again."
                />
              )}
              {request.isError && (
                <MessageView
                  kind="offline"
                  title="Assistant needs a connection"
                  message="Nothing has changed. Try again when you’re online, or use Quick log, which works offline."
                  action={{ label: 'Try again', onPress: () => sendPrompt(request.variables) }}
                />
              )}
            </ScreenScrollView>
            <FooterBar>{composer}</FooterBar>
          </>
        )}
      </KeyboardAvoidingView>
      <AssistantHistorySheet
        isVisible={isHistoryOpen}
        onChoose={setText}
        onClose={() => setIsHistoryOpen(false)}
      />
    </Screen>
  );
}
