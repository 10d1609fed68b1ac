import { useLingui } from '@lingui/react/macro';
import { codeRequestSchema } from '@salon/api/routes/auth';
import { Button } from '@salon/ui/components/button';
import { FormTextField } from '@salon/ui/components/form-text-field';
import { Column } from '@salon/ui/components/layout';
import { Notice } from '@salon/ui/components/notice';
import { emailInputProps } from '@salon/ui/forms/input-props';
import { useSchemaForm } from '@salon/ui/forms/use-schema-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardLayout } from '../../components/keyboard-layout';
import { getSignInErrorMessage, useRequestCode } from './sign-in-mutations';
import { WelcomeHeader } from './welcome-header';

const emailFormSchema = codeRequestSchema.pick('email');

export function WelcomeScreen(): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  const form = useSchemaForm(emailFormSchema, { email: '' });
  const requestCode = useRequestCode();

  const submitEmail = form.handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => router.push({ pathname: '/sign-in-code', params: { email } }) }),
  );

  const footer = (
    <>
      {requestCode.error && <Notice tone="danger" message={t(getSignInErrorMessage(requestCode.error))} />}
      <Button label={t`Send code`} isLoading={requestCode.isPending} onPress={submitEmail} />
    </>
  );

  return (
    <Column isFlexible style={{ paddingTop: insets.top }}>
      <KeyboardLayout footer={footer}>
        <WelcomeHeader />
        <FormTextField
          {...emailInputProps}
          form={form}
          name="email"
          label={t`E-mail address`}
          hint={t`We'll e-mail you a code. You don't need a password.`}
          returnKeyType="send"
          onSubmitEditing={submitEmail}
        />
      </KeyboardLayout>
    </Column>
  );
}
