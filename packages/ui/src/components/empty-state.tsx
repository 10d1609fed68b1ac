import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, useColors, type Tone } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'primary', children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const { foreground, fill } = TONES[tone];
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors[fill] }]}>
        <Icon icon={icon} color={foreground} size={32} />
      </View>
      <Column gap="sm" style={styles.textColumn}>
        <Text variant="heading" isCentered headingLevel={2}>
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  iconCircle: { padding: 20, borderRadius: 36 },
  textColumn: { width: '100%', maxWidth: 320 },
});
