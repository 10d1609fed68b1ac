import { Text } from '@salon/ui/components/text';
import { useColors } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function ClientAvatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.circle, isLarge && styles.large, { backgroundColor: colors.primaryTint }]}>
      <Text variant={isLarge ? 'title' : 'detail'} color="primary" isStrong allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** Uses the first and the last word, so that `Sanne de Vries` gives `SV`. */
function getInitials(name: string): string {
  const [firstInitial, ...otherInitials] = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return [firstInitial, otherInitials.at(-1)].join('').toUpperCase();
}

const styles = StyleSheet.create({
  circle: { width: 40, height: 40, borderRadius: 36, alignItems: 'center', justifyContent: 'center' },
  large: { width: 72, height: 72 },
});
