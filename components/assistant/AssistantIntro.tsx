import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAllRecords } from '@/hooks/useRecords';
import { listExampleSentences } from '@/lib/domain/assistant/examples';

export function AssistantIntro({ onChoose }: { onChoose: (sentence: string) => void }) {
  const records = useAllRecords();
  const sentences = useMemo(() => listExampleSentences(records), [records]);
  return (
    <>
      <Banner
        icon={Lock}
        tone="blue"
        title="What is sent"
        message="Your sentence, your room, tank and fish names, counts and photo captions go to the Shoalbook server, which doesn’t keep them."
      />
      <SectionHeader title="Try saying" />
      <RowGroup>
        {sentences.map((sentence) => (
          <ListRow
            key={sentence}
            icon={Sparkles}
            tone="violet"
            title={sentence}
            onPress={() => onChoose(sentence)}
          />
        ))}
      </RowGroup>
    </>
  );
}
