import { useLingui } from '@lingui/react/macro';
import type { Insights } from '@salon/api/routes/insights';
import { Card } from '@salon/ui/components/card';
import { Column, Row } from '@salon/ui/components/layout';
import { Section } from '@salon/ui/components/section';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import type { ReactNode } from 'react';
import { RatioBar } from '../../components/ratio-bar';
import { calculateRatio } from './ratios';

export function TopServicesSection({ services }: { services: Insights['topServices'] }): ReactNode {
  const { t } = useLingui();
  const { formatPrice } = useFormatters();
  const [topService] = services;
  if (!topService) return null;

  return (
    <Section title={t`Top services`}>
      <Card gap="lg">
        {services.map(({ id, name, completedCount, turnoverCents }) => (
          <Column key={id} gap="xs" accessible>
            <Row gap="sm" align="flex-end">
              <Column isFlexible>
                <Text variant="detail">
                  {name} <Text variant="detail" color="textMuted">{`${completedCount}×`}</Text>
                </Text>
              </Column>
              <Text variant="detail" isStrong isNumeric>
                {formatPrice(turnoverCents)}
              </Text>
            </Row>
            <RatioBar ratio={calculateRatio(turnoverCents, topService.turnoverCents)} />
          </Column>
        ))}
      </Card>
    </Section>
  );
}
