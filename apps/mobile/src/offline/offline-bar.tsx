import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Icon } from '@salon/ui/components/icon';
import { Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { Touchable } from '@salon/ui/components/touchable';
import { TONES, useColors } from '@salon/ui/theme/colors';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@salon/ui/theme/metrics';
import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsServerUnreachable } from '../session/use-user-refresh';
import { useWriteQueueState } from './write-queue-context';

/** Renders nothing while the phone is online and every write is accepted. */
export function OfflineBar(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const isOffline = useIsOffline();
  const { pendingWrites, rejectedWrites, isRetrying } = useWriteQueueState();
  const rejectedCount = rejectedWrites.length;
  // A write that is sent at once would only make the bar flash.
  const pendingCount = isOffline || isRetrying ? pendingWrites.length : 0;

  const rejectionLine =
    rejectedCount > 0 &&
    t`${plural(rejectedCount, { one: 'Review # failed change', other: 'Review # failed changes' })}`;
  const statusParts = [
    isOffline && t`Offline`,
    pendingCount > 0 && t`${plural(pendingCount, { one: '# unsent change', other: '# unsent changes' })}`,
  ].filter(Boolean);
  const lines = [rejectionLine, statusParts.join(' · ')].filter(Boolean);
  if (lines.length === 0) return null;

  const { foreground, fill } = rejectedCount > 0 ? TONES.danger : TONES.warning;
  const hasWrites = pendingCount + rejectedCount > 0;
  const bar = (
    <Row gap="sm" style={[styles.bar, hasWrites && styles.touchableBar, { backgroundColor: colors[fill] }]}>
      <Icon icon={rejectedCount > 0 ? TriangleAlert : CloudOff} color={foreground} size={16} />
      <Text variant="caption" color={foreground} isStrong aria-live="polite" style={styles.message}>
        {lines.join('\n')}
      </Text>
      {hasWrites && <Icon icon={ChevronRight} color={foreground} size={16} />}
    </Row>
  );
  return hasWrites ? <Touchable onPress={() => router.push('/unsent-changes')}>{bar}</Touchable> : bar;
}

function useIsOffline(): boolean {
  const isOnline = useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
  const isServerUnreachable = useIsServerUnreachable();
  return !isOnline || isServerUnreachable;
}

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  touchableBar: { minHeight: MIN_TOUCH_SIZE },
  message: { flex: 1 },
});
