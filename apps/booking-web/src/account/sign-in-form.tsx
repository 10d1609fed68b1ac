import { useLingui } from '@lingui/react/macro';
import { codeRequestSchema, type Session } from '@salon/api/routes/auth';
import { useBookingContext } from '@salon/booking/booking-provider';
import { Button } from '@salon/ui/components/button';
import { ErrorNotice } from '@salon/ui/components/error-notice';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { Column } from '@salon/ui/components/layout';
import { TextField } from '@salon/ui/components/text-field';
import { emailInputProps } from '@salon/ui/forms/input-props';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { getErrorMessage } from '@salon/ui/i18n/error-messages';
import { useLocale } from '@salon/ui/i18n/use-formatters';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

const emailFormSchema = codeRequestSchema.pick('email');

interface SignInFormProps {
  onSignedIn: (session: Session) => void;
}

/** Verifies an e-mail address with a code. The session is not stored in the browser. */
export function SignInForm({ onSignedIn }: SignInFormProps): ReactNode {
  const { t } = useLingui();
  const { api } = useBookingContext();
  const locale = useLocale();
  const form = useSchemaForm(emailFormSchema, { email: '' });
  const requestCode = useMutation({
    mutationFn: (email: string) => api.request('POST /api/auth/codes', { body: { email, locale } }),
  });
  const submitForm = form.handleSubmit(({ email }) => requestCode.mutate(email));

  return (
    <Column gap="lg">
      <FormTextField
        form={form}
        name="email"
        label={t`E-mail address`}
        onSubmitEditing={() => void submitForm()}
        {...emailInputProps}
      />
      <ErrorNotice error={requestCode.error} />
      <Button
        variant={requestCode.isSuccess ? 'secondary' : 'primary'}
        label={requestCode.isSuccess ? t`Send a new code` : t`Send code`}
        isLoading={requestCode.isPending}
        onPress={() => void submitForm()}
      />
      {requestCode.isSuccess && <CodeForm email={requestCode.variables} onSignedIn={onSignedIn} />}
    </Column>
  );
}

function CodeForm({ email, onSignedIn }: SignInFormProps & { email: string }): ReactNode {
  const { t } = useLingui();
  const { api } = useBookingContext();
  const locale = useLocale();
  const [code, setCode] = useState('');
  const signIn = useMutation({
    mutationFn: () => api.request('POST /api/auth/sessions', { body: { email, code, locale } }),
    onSuccess: (session) => onSignedIn(session),
  });

  return (
    <>
      <TextField
        label={t`Code`}
        hint={t`We sent a 6-digit code to ${email}.`}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => signIn.mutate()}
        error={signIn.error ? t(getErrorMessage(signIn.error)) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <Button label={t`Continue`} isLoading={signIn.isPending} onPress={() => signIn.mutate()} />
    </>
  );
}
