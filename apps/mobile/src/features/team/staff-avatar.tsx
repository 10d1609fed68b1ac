import type { StaffMember } from '@salon/api/routes/staff';
import { Text } from '@salon/ui/components/text';
import { lightColors } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function StaffAvatar({ member }: { member: StaffMember }): ReactNode {
  const [initial] = member.name.toUpperCase();
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: member.color }]}>
      <Text isStrong allowFontScaling={false} style={styles.initial}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  // Staff colours are dark in both themes.
  initial: { color: lightColors.surface },
});
