import { useLingui } from '@lingui/react/macro';
import { PRODUCT_NAME } from '@salon/domain/product';
import { ListCard } from '@salon/ui/components/card';
import { Icon } from '@salon/ui/components/icon';
import { Column, Row } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { Notice } from '@salon/ui/components/notice';
import { Text } from '@salon/ui/components/text';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, spacing } from '@salon/ui/theme/metrics';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Globe from 'lucide-react-native/icons/globe';
import Scissors from 'lucide-react-native/icons/scissors';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stamp from 'lucide-react-native/icons/stamp';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePageData } from '../page-data';
import { PageContainer } from '../shell/page-container';

export function HomePage(): ReactNode {
  const { t } = useLingui();
  return (
    <PageContainer title={t`Online booking for hairdressers and barbers`} hasOwnHeading>
      <Banner />
      <ListCard>
        <ListRow
          icon={CalendarCheck}
          title={t`Booked in three taps`}
          subtitle={t`Clients pick a service and a time, day and night, without an account.`}
        />
        <ListRow
          icon={Wallet}
          title={t`Fewer no-shows`}
          subtitle={t`Deposits with iDEAL | Wero go straight to your own account.`}
        />
        <ListRow
          icon={Stamp}
          title={t`Clients who come back`}
          subtitle={t`Reminders and a stamp card that counts every visit.`}
        />
        <ListRow
          icon={Smartphone}
          title={t`Your salon on your phone`}
          subtitle={t`Calendar, clients and payments in one app.`}
        />
      </ListCard>
      <Notice
        message={t`Have a salon? Install ${PRODUCT_NAME} from the App Store or Google Play, and sign in with your e-mail address.`}
      />
      <Notice message={t`Want to book an appointment? Open the link that your salon shares, or scan its QR code.`} />
    </PageContainer>
  );
}

function Banner(): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { host } = new URL(usePageData().homeUrl);

  return (
    <Column gap="lg" style={[styles.banner, { backgroundColor: colors.primary }]}>
      <Row gap="sm" style={styles.brand}>
        <Icon icon={Scissors} color="onPrimary" size={24} />
        <Text color="onPrimary" isStrong>
          {PRODUCT_NAME}
        </Text>
      </Row>
      <Text variant="title" color="onPrimary" headingLevel={1}>{t`You cut. Your calendar fills itself.`}</Text>
      <Text color="onPrimary">{t`Your own booking page, without commission. Start for free.`}</Text>
      <Row gap="sm" style={[styles.address, { backgroundColor: colors.surface }]}>
        <Icon icon={Globe} color="primary" />
        <Text variant="detail" color="textMuted" numberOfLines={1}>
          <Text variant="detail" isStrong>{t`your-salon`}</Text>.{host}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.xl, borderRadius: BORDER_RADIUS },
  brand: { marginBottom: spacing.xxl },
  address: { marginTop: spacing.sm, padding: spacing.md, borderRadius: BORDER_RADIUS },
});
