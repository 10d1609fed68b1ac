import { Icon } from '@salon/ui/components/icon';
import { Text } from '@salon/ui/components/text';
import { TONES, useColors, type Tone } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, type ReactNode } from 'react';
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
  const headerRef = useRef<View>(null);
  const previousTitle = useRef(title);

  // A new outcome removes the button that caused it, and in a browser the keyboard focus with it.
  useEffect(() => {
    if (title === previousTitle.current) return;
    previousTitle.current = title;
    headerRef.current?.focus();
  }, [title]);

  return (
    <View ref={headerRef} tabIndex={-1} aria-live="polite" style={styles.header}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  iconCircle: { alignSelf: 'center', marginTop: spacing.lg, padding: spacing.lg, borderWidth: 8, borderRadius: 38 },
});
