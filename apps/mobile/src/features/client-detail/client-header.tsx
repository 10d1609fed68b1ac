import { useLingui } from '@lingui/react/macro';
import type { Client } from '@salon/api/routes/clients';
import { formatPhone } from '@salon/domain/phone';
import { Badge } from '@salon/ui/components/badge';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { selectNameVariant } from '@salon/ui/theme/select-name-variant';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ClientAvatar } from '../clients/client-avatar';

export function ClientHeader({ client }: { client: Client }): ReactNode {
  const { t } = useLingui();
  const contactLines = [client.phone && formatPhone(client.phone), client.email].filter(Boolean);

  return (
    <Column gap="sm">
      <Row style={styles.centeredRow}>
        <ClientAvatar name={client.name} isLarge />
      </Row>
      <Text variant={selectNameVariant(client.name)} isCentered headingLevel={1}>
        {client.name}
      </Text>
      {contactLines.length > 0 && (
        <Text variant="detail" color="textMuted" isCentered selectable>
          {contactLines.join('\n')}
        </Text>
      )}
      {client.blocked && (
        <Row style={styles.centeredRow}>
          <Badge tone="danger" icon={Ban} label={t`Blocked`} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ centeredRow: { justifyContent: 'center' } });
