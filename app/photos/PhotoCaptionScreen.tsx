import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormControls';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useCommand } from '@/hooks/useCommand';
import { useRecords } from '@/hooks/useRecords';
import { MAX_NOTES_LENGTH } from '@/lib/domain/limits';
import { updatePhotoCaption } from '@/lib/domain/photos/commands';
import { findPhoto } from '@/lib/domain/photos/selectors';
import { createTextField } from '@/lib/utils/formFields';

/** Focusing while the sheet is still opening would displace it. */
const FOCUS_DELAY_MS = 400;

const captionFormSchema = z.object({ caption: createTextField(MAX_NOTES_LENGTH) });

export function PhotoCaptionScreen({ route, navigation }: ScreenProps<'PhotoCaption'>) {
  const { photoId } = route.params;
  const storedCaption = useRecords((records) => findPhoto(records, photoId)?.caption ?? '');
  const runCommand = useCommand({ isSingleUse: true });
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(captionFormSchema),
    defaultValues: { caption: storedCaption },
  });

  useEffect(() => {
    const timeout = setTimeout(() => setFocus('caption'), FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [setFocus]);

  const submitForm = handleSubmit(async ({ caption }) => {
    const options = { message: 'Caption saved' };
    if (await runCommand(updatePhotoCaption, { photoId, caption }, options)) navigation.goBack();
  });

  return (
    <SheetScreen
      title="Caption"
      isDirty={formState.isDirty}
      footer={<Button label="Save caption" onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="What does this photo show?"
        isLabelHidden
        multiline
      />
    </SheetScreen>
  );
}
