import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormControls';
import { FormScreen, FormSection } from '@/components/ui/FormScreen';
import { Banner } from '@/components/ui/Banner';
import { CODE_LENGTH } from '@/hooks/listings/formSchemas';
import { useCodeForm, useEmailForm } from '@/hooks/listings/useSignInForms';

export function EmailForm(props: { initialEmail: string; onCodeSent: (email: string) => void }) {
  const form = useEmailForm(props.initialEmail, props.onCodeSent);
  return (
    <FormScreen
      eyebrow="Step 1 of 2"
      title="Sign in"
      submitLabel="Send code"
      isDirty={form.isDirty}
      isSubmitDisabled={form.isSubmitting}
      onSubmit={form.submitForm}
    >
      <Banner
        icon={Mail}
        tone="blue"
        title="No password needed"
        message={`We’ll email you a ${CODE_LENGTH}-digit code. Your first sign-in creates your account.`}
      />
      <FormSection>
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="you@example.com"
          hint="Buyers never see this address."
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          autoFocus
          onSubmitEditing={() => form.isSubmitting || form.submitForm()}
        />
      </FormSection>
    </FormScreen>
  );
}

interface CodeFormProps {
  email: string;
  onSignedIn: () => void;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onSignedIn, onChangeEmail }: CodeFormProps) {
  const { control, submitForm, isSubmitting, canResend, resend } = useCodeForm(email, onSignedIn);
  return (
    <FormScreen
      eyebrow="Step 2 of 2"
      title="Enter your code"
      submitLabel="Sign in"
      isDirty={false}
      isSubmitDisabled={isSubmitting}
      onSubmit={submitForm}
    >
      <Banner
        icon={MailCheck}
        tone="green"
        title="Check your email"
        message={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <FormSection>
        <FormTextField
          control={control}
          name="code"
          label="Code"
          placeholder={`${CODE_LENGTH} digits`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={() => isSubmitting || submitForm()}
        />
      </FormSection>
      <AppText variant="meta" className="text-center">
        No email? Look in your spam folder.
        {!canResend && ' You can ask for a new code after half a minute.'}
      </AppText>
      <Button
        variant="secondary"
        label="Send a new code"
        isDisabled={!canResend}
        isLoading={resend.isPending}
        onPress={() => resend.mutate()}
      />
      <Button variant="text" label="Use another email" onPress={onChangeEmail} />
    </FormScreen>
  );
}
