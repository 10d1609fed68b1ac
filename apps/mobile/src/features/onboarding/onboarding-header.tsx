import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToasts } from '../../components/use-toasts';
import { useUpdateUser } from '../../session/use-update-user';

export function OnboardingHeader(): ReactNode {
  const { t } = useLingui();
  const { showError } = useToasts();
  const updateUser = useUpdateUser();

  return (
    <Column gap="xs">
      <Text variant="title" headingLevel={1}>{t`Set up your salon`}</Text>
      <Text color="textMuted">{t`It's free, and you can change everything later.`}</Text>
      <Button
        variant="plain"
        label={t`No salon? Continue as a client`}
        isLoading={updateUser.isPending}
        onPress={() => updateUser.mutate({ role: 'client' }, { onError: showError })}
        style={styles.roleButton}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ roleButton: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
