import { useLingui } from '@lingui/react/macro';
import { Icon } from '@salon/ui/components/icon';
import { Text } from '@salon/ui/components/text';
import { Touchable } from '@salon/ui/components/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@salon/ui/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBookingContext } from '../booking-provider';
import { createLinkProps } from '../link-props';

export interface BusinessPhone {
  phone: string;
  formattedPhone: string;
}

export function PhoneLink({ business: { phone, formattedPhone } }: { business: BusinessPhone }): ReactNode {
  const { t } = useLingui();
  return <ContactLink icon={Phone} label={t`Call ${formattedPhone}`} url={`tel:${phone}`} />;
}

export function MapLink({ addressText }: { addressText: string }): ReactNode {
  const url = `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(addressText)}`;
  return <ContactLink icon={MapPin} label={addressText} url={url} />;
}

export function EmailLink({ email }: { email: string }): ReactNode {
  return <ContactLink icon={Mail} label={email} url={`mailto:${encodeURI(email)}`} />;
}

function ContactLink({ icon, label, url }: { icon: LucideIcon; label: string; url: string }): ReactNode {
  const { openUrl } = useBookingContext();
  return (
    <Touchable {...createLinkProps(url, openUrl)} style={styles.link}>
      <Icon icon={icon} color="primary" />
      <Text variant="detail" color="primary" isStrong style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, minWidth: 0 },
});
