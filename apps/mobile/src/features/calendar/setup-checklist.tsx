import { useLingui } from '@lingui/react/macro';
import type { Business } from '@salon/api/routes/business';
import { Card } from '@salon/ui/components/card';
import { IconButton } from '@salon/ui/components/icon-button';
import { Column, Row } from '@salon/ui/components/layout';
import { ListRow } from '@salon/ui/components/list-row';
import { Text } from '@salon/ui/components/text';
import { FLOATING_SHADOW, spacing } from '@salon/ui/theme/metrics';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useClients } from '../clients/client-queries';
import { useServices } from '../services/service-queries';
import { useChecklistDismissal } from './use-checklist-dismissal';

export function SetupChecklist({ business }: { business: Business }): ReactNode {
  const { t } = useLingui();
  const { data: services } = useServices();
  const { data: clients } = useClients();
  const { isDismissed = true, dismissChecklist } = useChecklistDismissal(business.id);

  if (isDismissed || !services || !clients) return null;
  const hasService = services.length > 0;
  const isBookable = hasService && business.published;
  if (isBookable && clients.length > 0) return null;

  function openLastStep(): void {
    if (isBookable) dismissChecklist();
    router.push('/booking-page');
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Column isFlexible>
          <Text isStrong headingLevel={2}>{t`Get your first booking`}</Text>
        </Column>
        <IconButton icon={X} color="textMuted" label={t`Hide checklist`} onPress={dismissChecklist} />
      </Row>
      <ScrollView alwaysBounceVertical={false}>
        <Step title={t`Add your first service`} isDone={hasService} onPress={() => router.push('/services')} />
        <Step
          title={t`Publish your booking page`}
          isDone={business.published}
          onPress={() => router.push('/booking-page')}
        />
        <Step title={t`Share your link`} isDone={false} onPress={openLastStep} />
      </ScrollView>
    </Card>
  );
}

function Step({ title, isDone, onPress }: { title: string; isDone: boolean; onPress: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <ListRow
      title={title}
      aria-label={isDone ? t`${title}, done` : title}
      icon={isDone ? CircleCheck : Circle}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, boxShadow: FLOATING_SHADOW },
  header: { paddingTop: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
