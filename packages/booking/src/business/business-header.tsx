import { useLingui } from '@lingui/react/macro';
import type { PublicBusiness } from '@salon/api/routes/public-business';
import { formatHours } from '@salon/domain/formatters';
import { getOpeningHoursOnDate } from '@salon/domain/opening-hours';
import { Icon } from '@salon/ui/components/icon';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, MIN_TOUCH_SIZE, spacing } from '@salon/ui/theme/metrics';
import { selectNameVariant } from '@salon/ui/theme/select-name-variant';
import Clock from 'lucide-react-native/icons/clock';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MapLink, PhoneLink } from '../components/contact-links';

export function BusinessHeader({ business }: { business: PublicBusiness }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const hours = formatHours(getOpeningHoursOnDate(business, business.today));

  return (
    <Column style={[styles.header, { backgroundColor: colors.primaryTint }]}>
      <Column gap="sm" style={[styles.banner, { backgroundColor: colors.primary }]}>
        <Icon icon={Scissors} color="onPrimary" size={24} />
        <Text variant={selectNameVariant(business.name)} color="onPrimary" headingLevel={1}>
          {business.name}
        </Text>
        {business.description ? (
          <Text variant="detail" color="onPrimary">
            {business.description}
          </Text>
        ) : null}
      </Column>
      <Column style={styles.details}>
        <MapLink addressText={business.addressText} />
        <PhoneLink business={business} />
        <Row gap="md" style={styles.hoursRow}>
          <Icon icon={Clock} color="primary" />
          <Column isFlexible>
            <Text variant="detail" isNumeric>
              {hours ? t`Open today ${hours}` : t`Closed today`}
            </Text>
          </Column>
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { borderRadius: BORDER_RADIUS, overflow: 'hidden' },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  hoursRow: { minHeight: MIN_TOUCH_SIZE },
});
