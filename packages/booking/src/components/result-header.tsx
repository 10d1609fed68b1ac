import { Icon } from '@salon/ui/components/icon';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { TONES, useColors, type Tone } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ResultHeaderProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string | null;
}

/** The main heading of a screen that reports an outcome. Screen readers announce its changes. */
export function ResultHeader({ icon, tone, title, message }: ResultHeaderProps): ReactNode {
  const colors = useColors();
  const { foreground, fill } = TONES[tone];
  return (
    <Column gap="sm" aria-live="polite">
      <View style={[styles.iconCircle, { backgroundColor: colors[foreground], borderColor: colors[fill] }]}>
        <Icon icon={icon} color="surface" size={28} />
      </View>
      <Text variant="title" headingLevel={1} isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  iconCircle: { alignSelf: 'center', marginTop: spacing.lg, padding: spacing.lg, borderWidth: 8, borderRadius: 38 },
});
