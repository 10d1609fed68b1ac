import { useLingui } from '@lingui/react/macro';
import { SIGN_IN_CODE_LENGTH } from '@salon/api/routes/auth';
import { Button } from '@salon/ui/components/button';
import { Text } from '@salon/ui/components/text';
import { TextField } from '@salon/ui/components/text-field';
import { spacing, typography } from '@salon/ui/theme/metrics';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardLayout } from '../../components/keyboard-layout';
import { useToasts } from '../../components/use-toasts';
import { getSignInErrorMessage, useRequestCode, useSignIn } from './sign-in-mutations';

export function CodeScreen(): ReactNode {
  const { t } = useLingui();
  const { email } = useLocalSearchParams<{ email: string }>();
  const { showSuccess } = useToasts();
  const [code, setCode] = useState('');
  const signIn = useSignIn(email);
  const requestCode = useRequestCode();
  const error = signIn.error ?? requestCode.error;

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) signIn.mutate(digits);
  }

  function requestNewCode(): void {
    setCode('');
    signIn.reset();
    requestCode.mutate(email, { onSuccess: () => showSuccess(t`A new code is on its way`) });
  }

  return (
    <KeyboardLayout
      footer={
        <Button
          label={t`Sign in`}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate(code)}
        />
      }
    >
      <Text variant="title" headingLevel={1}>{t`Check your e-mail`}</Text>
      <Text color="textMuted">{t`We sent a 6-digit code to ${email}.`}</Text>
      <TextField
        label={t`Code`}
        value={code}
        onChangeText={changeCode}
        error={error ? t(getSignInErrorMessage(error)) : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.codeInput}
      />
      <Button variant="plain" label={t`Send a new code`} isLoading={requestCode.isPending} onPress={requestNewCode} />
    </KeyboardLayout>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontSize: typography.title.fontSize, letterSpacing: spacing.sm, textAlign: 'center' },
});
