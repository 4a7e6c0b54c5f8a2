import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormScreen, FormSection } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import type { SpreadsheetSource } from '@/hooks/spreadsheets/useSpreadsheetSource';

import { ExampleSheet } from './ExampleSheet';

export function ImportSourceForm({ source }: { source: SpreadsheetSource }) {
  const hasPastedText = source.pastedText.trim() !== '';
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  // A repeated failure is the same object, so `attemptCount` triggers the scroll to its banner.
  useEffect(() => {
    if (source.failure) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [source.failure, attemptCount]);

  async function runAttempt(openSource: () => void | Promise<void>) {
    Keyboard.dismiss();
    await openSource();
    setAttemptCount((count) => count + 1);
  }

  return (
    <FormScreen
      scrollViewRef={scrollViewRef}
      title="Import a spreadsheet"
      eyebrow="You see a preview first"
      submitLabel="Preview"
      isDirty={hasPastedText}
      isSubmitDisabled={!hasPastedText}
      onSubmit={() => runAttempt(source.openPastedText)}
    >
      {source.failure && <Banner tone="red" icon={CircleAlert} {...source.failure} />}
      <FormSection title="From a file">
        <ExampleSheet />
        <AppText variant="meta">
          Save your sheet as CSV, just as it is. Shoalbook works out the columns, and keeps the ones
          it doesn’t know as notes.
        </AppText>
        <Button
          label="Choose a CSV file"
          icon={FolderOpen}
          isLoading={source.isReadingFile}
          onPress={() => runAttempt(source.chooseFile)}
        />
      </FormSection>
      <FormSection title="Or paste cells">
        <TextField
          label="Cells"
          isLabelHidden
          placeholder="Copy the cells in Excel, Numbers or Google Sheets, headings included"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={source.pastedText}
          onChangeText={source.setPastedText}
        />
      </FormSection>
    </FormScreen>
  );
}
