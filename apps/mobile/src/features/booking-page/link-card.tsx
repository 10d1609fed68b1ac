import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { Card } from '@salon/ui/components/card';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { spacing } from '@salon/ui/theme/metrics';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToasts } from '../../components/use-toasts';
import { useDependencies } from '../../dependencies';
import { formatPageAddress } from '../business/format-page-address';

export function LinkCard({ url, isPublished }: { url: string; isPublished: boolean }): ReactNode {
  const { t } = useLingui();
  const { copyText, shareText } = useDependencies();
  const { showSuccess, showError } = useToasts();

  return (
    <Card gap="md">
      <Column gap="xs">
        <Text isStrong selectable>
          {formatPageAddress(url)}
        </Text>
        <Text variant="detail" color="textMuted">
          {isPublished
            ? t`Put this link on Instagram, Google and WhatsApp.`
            : t`This link works once your page is published.`}
        </Text>
      </Column>
      <Row gap="sm" canWrap>
        <Button
          variant="secondary"
          icon={Copy}
          label={t`Copy link`}
          onPress={() => copyText(url).then(() => showSuccess(t`Link copied`), showError)}
          style={styles.button}
        />
        <Button icon={Share2} label={t`Share`} onPress={() => shareText(url).catch(showError)} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.sm } });
