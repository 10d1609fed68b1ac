import { useLingui } from '@lingui/react/macro';
import type { PublicService } from '@salon/api/routes/public-business';
import { Icon } from '@salon/ui/components/icon';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { Touchable, type TouchableProps } from '@salon/ui/components/touchable';
import { useDescribeTotalPrice } from '@salon/ui/i18n/use-describe-total-price';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { spacing } from '@salon/ui/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface ServiceRowProps extends TouchableProps {
  service: PublicService;
  /** Shows what pressing the row does. */
  icon?: LucideIcon;
}

/** A row of the price list. It is a control when it has `onPress`. */
export function ServiceRow({ service, icon, children, ...props }: ServiceRowProps): ReactNode {
  const { t } = useLingui();
  const { formatDuration, formatPrice } = useFormatters();
  const describeTotalPrice = useDescribeTotalPrice();
  const duration = formatDuration(service.durationMin);
  const deposit = formatPrice(service.depositCents);

  const content = (
    <Row gap="sm" style={styles.row}>
      <Column gap="xs" isFlexible>
        <Row align="flex-start" canWrap style={styles.titleRow}>
          <Text isStrong style={styles.name}>
            {service.name}
          </Text>
          <Text isNumeric>{describeTotalPrice([service])}</Text>
        </Row>
        {service.description ? <Text variant="detail">{service.description}</Text> : null}
        <Text variant="detail" color="textMuted">
          {service.depositCents > 0 ? t`${duration} · ${deposit} deposit` : duration}
        </Text>
        {children}
      </Column>
      {icon && <Icon icon={icon} color="primary" />}
    </Row>
  );
  return props.onPress ? <Touchable {...props}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg },
  titleRow: { columnGap: spacing.md },
  // With large text, the price wraps to its own line.
  name: { flexGrow: 1, flexBasis: '40%', maxWidth: '100%' },
});
