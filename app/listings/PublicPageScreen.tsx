import { zodResolver } from '@hookform/resolvers/zod';
import Globe from 'lucide-react-native/icons/globe';
import Share from 'lucide-react-native/icons/share';
import { useForm } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { FormSwitchRow, FormTextField } from '@/components/ui/FormControls';
import { FormScreen, FormSection } from '@/components/ui/FormScreen';
import { publicPageFormSchema } from '@/hooks/listings/formSchemas';
import { useListingSync, useOnlineState } from '@/hooks/listings/useListingSync';
import { showRequestError } from '@/hooks/listings/wording';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/lib/store/feedback';

export function PublicPageScreen({ navigation }: ScreenProps<'PublicPage'>) {
  const sync = useListingSync();
  const { sharing } = useServices();
  const account = useOnlineState((state) => state.account);
  const publicUrl = account?.shopEnabled ? account.shopUrl : null;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(publicPageFormSchema),
    defaultValues: {
      shopEnabled: account?.shopEnabled ?? false,
      shopName: account?.shopName ?? '',
      contactLine: account?.contactLine ?? '',
    },
  });

  const submitForm = handleSubmit(async (values) => {
    try {
      await sync.updateAccount(values);
    } catch (error) {
      return showRequestError(error);
    }
    showToast({ message: `Your page is ${values.shopEnabled ? 'on' : 'off'}`, tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormScreen
      eyebrow="Online listings"
      title="Public page"
      submitLabel="Save page"
      isDirty={formState.isDirty}
      onSubmit={submitForm}
    >
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="shopEnabled"
          icon={Globe}
          tone="orange"
          label="Show my page"
          description="Anyone with the link sees your listings and their photos."
        />
      </RowGroup>
      <FormSection title="What buyers see">
        <FormTextField
          control={control}
          name="shopName"
          label="Page name"
          placeholder="Garage Guppies"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="contactLine"
          label="How to reach you"
          placeholder="Phone, email or club night"
          hint="The only contact detail on your page."
        />
      </FormSection>
      {publicUrl !== null && (
        <FormSection title="Your link">
          <AppText selectable>{publicUrl}</AppText>
          <Button
            variant="secondary"
            icon={Share}
            label="Share link"
            onPress={() => sharing.shareLink(publicUrl)}
          />
        </FormSection>
      )}
    </FormScreen>
  );
}
