import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function PromptBubble({ prompt }: { prompt: string }) {
  return (
    <View className="max-w-[85%] self-end rounded-2xl rounded-br-md bg-primary px-3.5 py-3">
      <AppText color="onPrimary">{prompt}</AppText>
    </View>
  );
}
