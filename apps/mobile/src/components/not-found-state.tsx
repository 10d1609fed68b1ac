import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { EmptyState } from '@salon/ui/components/empty-state';
import { Stack } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { closeScreen } from './close-screen';

export function NotFoundState(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState icon={SearchX} tone="neutral" title={t`We can't find this`} message={t`It may have been deleted.`}>
      {/* The header would keep the actions of a record that was deleted while its screen was open. */}
      <Stack.Screen options={{ headerRight: undefined }} />
      <Button variant="secondary" label={t`Go back`} onPress={closeScreen} />
    </EmptyState>
  );
}
