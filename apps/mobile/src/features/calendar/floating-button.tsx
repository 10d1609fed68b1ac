import { Button } from '@salon/ui/components/button';
import { useColors } from '@salon/ui/theme/colors';
import { FLOATING_SHADOW } from '@salon/ui/theme/metrics';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function FloatingButton(props: Omit<ComponentProps<typeof Button>, 'variant' | 'style'>): ReactNode {
  const colors = useColors();
  return (
    <Button
      {...props}
      variant="plain"
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    />
  );
}

const styles = StyleSheet.create({ button: { borderWidth: 1, borderRadius: 24, boxShadow: FLOATING_SHADOW } });
