import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { showToast } from '@/lib/store/feedback';

import { codeFormSchema, emailFormSchema } from './formSchemas';
import { useListingSync } from './useListingSync';
import { describeRequestError, showRequestError } from './wording';

const RESEND_DELAY_MS = 30_000;

export function useEmailForm(initialEmail: string, onCodeSent: (email: string) => void) {
  const sync = useListingSync();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(async ({ email }) => {
    try {
      await sync.requestCode(email);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: describeRequestError(error) });
    }
  });
  return { control, submitForm, isDirty: formState.isDirty, isSubmitting: formState.isSubmitting };
}

export function useCodeForm(email: string, onSignedIn: () => void) {
  const sync = useListingSync();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(async ({ code }) => {
    try {
      await sync.signIn(email, code);
      onSignedIn();
    } catch (error) {
      setError('code', { message: describeRequestError(error) });
    }
  });

  const [canResend, setCanResend] = useState(false);
  useEffect(() => {
    if (canResend) return;
    const timeout = setTimeout(() => setCanResend(true), RESEND_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [canResend]);
  const resend = useMutation({
    mutationFn: () => sync.requestCode(email),
    onError: showRequestError,
    gcTime: 0,
    onSuccess() {
      reset();
      setCanResend(false);
      showToast({ message: 'A new code is on its way', tone: 'success' });
    },
  });

  return { control, submitForm, isSubmitting: formState.isSubmitting, canResend, resend };
}
