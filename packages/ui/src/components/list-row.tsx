import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has by default. */
  trailing?: ReactNode;
}

/** A row that is a button when it has `onPress`. `children` appear below the subtitle. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  style,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon icon={icon} color="primary" size={22} /> : leading}
      <Column isFlexible style={styles.textColumn}>
        <Text>{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing ?? (props.onPress && <Icon icon={ChevronRight} color="outline" />)}
    </>
  );

  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  textColumn: { gap: 2 },
});
