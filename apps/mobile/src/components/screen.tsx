import { SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ScreenProps {
  title: string;
  headerRight?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A scrolling screen below the navigator's header. */
export function Screen({ title, headerRight, onRefresh, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <>
      <Stack.Screen options={{ title, headerRight: headerRight ? () => headerRight : undefined }} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.xl, padding: SCREEN_MARGIN } });
