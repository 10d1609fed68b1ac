import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getErrorMessage, NO_CONNECTION_MESSAGE } from '../i18n/error-messages';
import { useColors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { Button } from './button';
import { EmptyState } from './empty-state';

/** The part of a TanStack Query result that decides what a screen shows. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data if there is any, also when it is stale, and otherwise the loading, offline or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useLingui();
  const colors = useColors();

  if (query.data !== undefined) return children(query.data);
  if (!query.error && !query.isPaused) {
    return <ActivityIndicator aria-label={t`Loading`} size="large" color={colors.primary} style={styles.spinner} />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t(query.isPaused ? NO_CONNECTION_MESSAGE : getErrorMessage(query.error))}
    >
      <Button label={t`Try again`} variant="secondary" onPress={() => query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxl } });
