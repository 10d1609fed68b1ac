import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { Row } from '@salon/ui/components/layout';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToasts } from '../../components/use-toasts';
import { useDependencies } from '../../dependencies';

export function LinkActions({ url }: { url: string }): ReactNode {
  const { t } = useLingui();
  const { copyText, shareText } = useDependencies();
  const { showSuccess, showError } = useToasts();

  return (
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
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
