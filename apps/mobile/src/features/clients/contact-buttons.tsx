import { useLingui } from '@lingui/react/macro';
import { Button } from '@salon/ui/components/button';
import { Row } from '@salon/ui/components/layout';
import { spacing } from '@salon/ui/theme/metrics';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActionRunner } from '../../components/use-action-runner';
import { useDependencies } from '../../dependencies';

/** `phone` is in E.164. */
export function ContactButtons({ phone }: { phone: string }): ReactNode {
  const { t } = useLingui();
  const { openUrl } = useDependencies();
  const { runAction } = useActionRunner();

  const links = [
    { label: t`Call`, icon: Phone, url: `tel:${phone}` },
    { label: 'WhatsApp', icon: MessageCircle, url: `https://wa.me/${phone.replace('+', '')}` },
  ];

  return (
    <Row gap="sm" canWrap>
      {links.map(({ url, ...buttonProps }) => (
        <Button
          key={url}
          variant="secondary"
          onPress={() => runAction(() => openUrl(url))}
          style={styles.button}
          {...buttonProps}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.sm } });
