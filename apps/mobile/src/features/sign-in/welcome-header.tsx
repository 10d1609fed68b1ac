import { useLingui } from '@lingui/react/macro';
import { PRODUCT_NAME } from '@salon/domain/product';
import { Icon } from '@salon/ui/components/icon';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useColors } from '@salon/ui/theme/colors';
import { spacing } from '@salon/ui/theme/metrics';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function WelcomeHeader(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Column gap="sm" align="center" style={styles.header}>
      <View style={[styles.logo, { backgroundColor: colors.primary }]}>
        <Icon icon={Scissors} color="onPrimary" size={44} />
      </View>
      <Text variant="title" isCentered headingLevel={1}>
        {PRODUCT_NAME}
      </Text>
      <Text color="textMuted" isCentered>{t`Run your salon or book your next haircut. Never any commission.`}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  logo: { padding: spacing.xl, marginBottom: spacing.md, borderRadius: spacing.xl },
});
