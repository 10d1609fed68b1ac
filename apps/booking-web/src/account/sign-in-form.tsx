import { useLingui } from '@lingui/react/macro';
import type { Session } from '@salon/api/routes/auth';
import { useBookingContext } from '@salon/booking/booking-provider';
import { Button } from '@salon/ui/components/button';
import { Column } from '@salon/ui/components/layout';
import { TextField } from '@salon/ui/components/text-field';
import { emailInputProps } from '@salon/ui/forms/input-props';
import { getErrorMessage } from '@salon/ui/i18n/error-messages';
import { useLocale } from '@salon/ui/i18n/use-formatters';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

/** Verifies an e-mail address with a code. The session is not stored in the browser. */
export function SignInForm({ onSignedIn }: { onSignedIn: (session: Session) => void }): ReactNode {
  const { t } = useLingui();
  const { api } = useBookingContext();
  const locale = useLocale();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');

  const requestCode = useMutation({
    mutationFn: () => api.request('POST /api/auth/codes', { body: { email, locale } }),
  });
  const signIn = useMutation({
    mutationFn: () => api.request('POST /api/auth/sessions', { body: { email, code, locale } }),
    onSuccess: (session) => onSignedIn(session),
  });

  function describeError(error: Error | null): string | undefined {
    return error ? t(getErrorMessage(error)) : undefined;
  }

  return (
    <Column gap="lg">
      <TextField
        {...emailInputProps}
        label={t`E-mail address`}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => requestCode.mutate()}
        error={describeError(requestCode.error)}
      />
      <Button
        variant={requestCode.isSuccess ? 'secondary' : 'primary'}
        label={requestCode.isSuccess ? t`Send a new code` : t`Send code`}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate()}
      />
      {requestCode.isSuccess && (
        <>
          <TextField
            label={t`Code`}
            hint={t`Enter the 6-digit code that we e-mailed you.`}
            value={code}
            onChangeText={setCode}
            onSubmitEditing={() => signIn.mutate()}
            error={describeError(signIn.error)}
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <Button label={t`Continue`} isLoading={signIn.isPending} onPress={() => signIn.mutate()} />
        </>
      )}
    </Column>
  );
}
