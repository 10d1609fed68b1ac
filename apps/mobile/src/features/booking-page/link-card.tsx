import { useLingui } from '@lingui/react/macro';
import { Card } from '@salon/ui/components/card';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { lightColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { formatPageAddress } from '../business/format-page-address';
import { LinkActions } from './link-actions';

const QR_CODE_SIZE = 176;

export function LinkCard({ url }: { url: string }): ReactNode {
  const { t } = useLingui();
  const address = formatPageAddress(url);

  return (
    <Card gap="lg">
      <Column gap="xs" align="center">
        <View accessible role="img" aria-label={t`QR code for ${address}`} style={styles.qrCode}>
          <QRCode value={url} size={QR_CODE_SIZE} color={lightColors.text} backgroundColor={lightColors.surface} />
        </View>
        <Text isStrong isCentered selectable>
          {address}
        </Text>
        <Text variant="detail" color="textMuted" isCentered>
          {t`Put the link on Instagram and Google, and the QR code in your window.`}
        </Text>
      </Column>
      <LinkActions url={url} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Scanners need a dark code inside a light margin, also in the dark theme.
  qrCode: { padding: spacing.lg, borderRadius: BORDER_RADIUS, backgroundColor: lightColors.surface },
});
