import { useLingui } from '@lingui/react/macro';
import type { Business } from '@salon/api/routes/business';
import { Button } from '@salon/ui/components/button';
import { Card } from '@salon/ui/components/card';
import { Text } from '@salon/ui/components/text';
import { BORDER_RADIUS } from '@salon/ui/theme/metrics';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { useToasts } from '../../components/use-toasts';
import { useDependencies } from '../../dependencies';
import { formatPageAddress } from '../business/format-page-address';

const QR_CODE_SIZE = 208;
const QUIET_ZONE_SIZE = 24;

export function QrCodeCard({ business: { bookingPageUrl, slug } }: { business: Business }): ReactNode {
  const { t } = useLingui();
  const { shareFile } = useDependencies();
  const { showError } = useToasts();
  const [svg, setSvg] = useState<Svg | null>(null);
  const address = formatPageAddress(bookingPageUrl);

  function shareQrCode(): void {
    svg?.toDataURL((content) => void shareFile({ type: 'png', filename: `${slug}-qr.png`, content }).catch(showError));
  }

  return (
    <Card gap="sm" align="center">
      <View accessible role="img" aria-label={t`QR code for ${address}`} style={styles.qrCode}>
        {/* Black on white in the dark theme too, which is what scanners and printers need. */}
        <QRCode value={bookingPageUrl} size={QR_CODE_SIZE} quietZone={QUIET_ZONE_SIZE} getRef={setSvg} />
      </View>
      <Text variant="detail" color="textMuted" isCentered>{t`For your window, mirror or business card.`}</Text>
      <Button variant="plain" icon={Printer} label={t`Save or print QR code`} onPress={shareQrCode} />
    </Card>
  );
}

const styles = StyleSheet.create({ qrCode: { borderRadius: BORDER_RADIUS, overflow: 'hidden' } });
