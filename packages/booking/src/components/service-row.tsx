import { useLingui } from '@lingui/react/macro';
import type { PublicService } from '@salon/api/routes/public-business';
import { Icon } from '@salon/ui/components/icon';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { Touchable, type TouchableProps } from '@salon/ui/components/touchable';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { spacing } from '@salon/ui/theme/metrics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePriceLabel } from './use-price-label';

interface ServiceRowProps extends TouchableProps {
  service: PublicService;
  /** Shows what pressing the row does. */
  icon?: LucideIcon;
}

/** A row of the price list. It is a control when it has `onPress`. */
export function ServiceRow({ service, icon, children, ...props }: ServiceRowProps): ReactNode {
  const { t } = useLingui();
  const { formatDuration, formatPrice } = useFormatters();
  const getPriceLabel = usePriceLabel();
  const duration = formatDuration(service.durationMin);
  const deposit = formatPrice(service.depositCents);

  const content = (
    <Row gap="sm" style={styles.row}>
      <Column gap="xs" isFlexible>
        <Row canWrap style={styles.titleRow}>
          <Text isStrong style={styles.name}>
            {service.name}
          </Text>
          <Text isNumeric>{getPriceLabel(service)}</Text>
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
  titleRow: { justifyContent: 'space-between', columnGap: spacing.md },
  name: { flexShrink: 1 },
});
