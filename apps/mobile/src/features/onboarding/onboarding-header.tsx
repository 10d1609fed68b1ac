import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { IconButton } from '@salon/ui/components/icon-button';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { router, Stack } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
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
      <Stack.Screen options={{ headerRight: () => <SettingsButton /> }} />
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

function SettingsButton(): ReactNode {
  const { t } = useLingui();
  return <IconButton icon={Settings} label={t`Settings`} onPress={() => router.push('/settings')} />;
}

const styles = StyleSheet.create({ roleButton: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
