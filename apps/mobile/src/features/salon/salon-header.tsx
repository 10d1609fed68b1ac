import { useLingui } from '@lingui/react/macro';
import type { Business } from '@salon/api/routes/business';
import { Badge } from '@salon/ui/components/badge';
import { Icon } from '@salon/ui/components/icon';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { Touchable } from '@salon/ui/components/touchable';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, spacing } from '@salon/ui/theme/metrics';
import { selectNameVariant } from '@salon/ui/theme/select-name-variant';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatPageAddress } from '../business/format-page-address';

export function SalonHeader({ business }: { business: Business }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();

  return (
    <Touchable
      onPress={() => router.push('/booking-page')}
      style={[styles.header, { backgroundColor: colors.primary }]}
    >
      {business.published ? (
        <Badge tone="primary" icon={Globe} label={t`Published`} />
      ) : (
        <Badge tone="warning" icon={EyeOff} label={t`Not published yet`} />
      )}
      <Column gap="xs">
        <Text variant={selectNameVariant(business.name)} color="onPrimary">
          {business.name}
        </Text>
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="detail" color="onPrimary">
              {formatPageAddress(business.bookingPageUrl)}
            </Text>
          </Column>
          <Icon icon={ChevronRight} color="onPrimary" />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xl, padding: spacing.lg, borderRadius: BORDER_RADIUS } });
