import { Icon } from '@salon/ui/components/icon';
import { Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { Touchable } from '@salon/ui/components/touchable';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ActionButton } from './use-action-buttons';

export function ActionToolbar({ buttons }: { buttons: ActionButton[] }): ReactNode {
  if (buttons.length === 0) return null;
  return (
    <Row gap="sm" align="stretch" canWrap>
      {buttons.map((button) => (
        <ToolbarButton key={button.label} {...button} />
      ))}
    </Row>
  );
}

function ToolbarButton({ label, icon, variant, ...touchableProps }: ActionButton): ReactNode {
  const colors = useColors();
  const foreground = variant === 'destructive' ? 'danger' : 'primary';
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <Icon icon={icon} color={foreground} />
      <Text variant="caption" color={foreground} isStrong isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: '25%',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: BORDER_RADIUS,
  },
});
