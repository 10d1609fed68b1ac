import { useLingui } from '@lingui/react/macro';
import { capitalizeText } from '@salon/domain/formatters';
import { calculateDurationMinutes } from '@salon/domain/service-timing';
import { getDatePart, getTimePart } from '@salon/domain/wall-clock';
import { Card, Separator } from '@salon/ui/components/card';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useDescribeTotalPrice } from '@salon/ui/i18n/use-describe-total-price';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { DateTile } from './date-tile';
import { ValueRow } from './value-row';

interface BookingSummaryProps {
  /** A start time, or only its date for the waitlist. */
  start: string;
  services: { name: string; durationMin: number; priceCents: number; isFromPrice: boolean }[];
  staffName?: string | null;
  attendeeName?: string | null;
  /** More rows, below the price. */
  children?: ReactNode;
}

export function BookingSummary({ start, services, staffName, attendeeName, children }: BookingSummaryProps): ReactNode {
  const { t } = useLingui();
  const { formatLongDate, formatDuration } = useFormatters();
  const describeTotalPrice = useDescribeTotalPrice();
  const detailLines = [
    [getTimePart(start), formatDuration(calculateDurationMinutes(services))].filter(Boolean).join(' · '),
    staffName && t`with ${staffName}`,
    attendeeName && t`for ${attendeeName}`,
  ];

  return (
    <Card gap="md">
      <Row gap="md">
        <DateTile date={getDatePart(start)} />
        <Column isFlexible>
          <Text isStrong>{capitalizeText(formatLongDate(getDatePart(start)))}</Text>
          <Text color="textMuted" isNumeric>
            {detailLines.filter(Boolean).join('\n')}
          </Text>
        </Column>
      </Row>
      <Separator />
      {services.map((service, index) => (
        <ValueRow key={index} label={service.name} value={describeTotalPrice([service])} />
      ))}
      {services.length > 1 && <ValueRow label={t`Total`} value={describeTotalPrice(services)} isStrong />}
      {children}
    </Card>
  );
}
