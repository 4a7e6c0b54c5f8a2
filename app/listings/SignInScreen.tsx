import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { CodeForm, EmailForm } from '@/components/listings/SignInForms';
import { useOnlineState } from '@/hooks/listings/useListingSync';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const accountEmail = useOnlineState((state) => state.account?.email);
  const [{ email, isCodeSent }, setStep] = useState({
    email: accountEmail ?? '',
    isCodeSent: false,
  });

  return isCodeSent ? (
    <CodeForm
      email={email}
      onSignedIn={() => navigation.isFocused() && navigation.goBack()}
      onChangeEmail={() => setStep({ email, isCodeSent: false })}
    />
  ) : (
    <EmailForm
      initialEmail={email}
      onCodeSent={(recipient) => setStep({ email: recipient, isCodeSent: true })}
    />
  );
}
