import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { FieldError } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { BAR_MAX_FONT_SCALE } from '@/components/ui/layout';
import { useFormat } from '@/hooks/useFormat';
import { MAX_PROMPT_LENGTH } from '@/lib/domain/assistant/request';

const PLACEHOLDER = 'What happened in the fish room?';

interface PromptComposerProps {
  text: string;
  isSending: boolean;
  onChangeText: (text: string) => void;
  onSend: (prompt: string) => void;
}

export function PromptComposer({ text, isSending, onChangeText, onSend }: PromptComposerProps) {
  const { formatNumber } = useFormat();
  const prompt = text.trim();
  const isTooLong = prompt.length > MAX_PROMPT_LENGTH;
  const canSend = prompt !== '' && !isTooLong && !isSending;
  const sendPrompt = () => canSend && onSend(prompt);

  return (
    <View className="gap-1.5">
      {isTooLong && (
        <FieldError
          message={`Use at most ${formatNumber(MAX_PROMPT_LENGTH)} characters. Send it in parts.`}
        />
      )}
      <View className="flex-row items-center gap-1 rounded-2xl border border-border bg-fill py-1 pl-3.5 pr-1">
        <AppTextInput
          aria-label={PLACEHOLDER}
          placeholder={PLACEHOLDER}
          value={text}
          multiline
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          returnKeyType="send"
          submitBehavior="blurAndSubmit"
          style={{ flex: 1, maxHeight: 120, paddingVertical: 8 }}
          onChangeText={onChangeText}
          onSubmitEditing={sendPrompt}
        />
        <IconButton
          icon={Send}
          label="Send"
          variant={canSend ? 'primary' : 'plain'}
          isDisabled={!canSend}
          onPress={sendPrompt}
        />
      </View>
    </View>
  );
}
