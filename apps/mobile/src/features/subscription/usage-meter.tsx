import { useLingui } from '@lingui/react/macro';
import { Column, Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { TONES, type Tone } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { RatioBar } from '../../components/ratio-bar';

interface UsageMeterProps {
  label: string;
  count: number;
  /** `null` means unlimited. */
  limit: number | null;
  tone?: Tone;
}

export function UsageMeter({ label, count, limit, tone = 'primary' }: UsageMeterProps): ReactNode {
  const { t } = useLingui();

  return (
    <Column accessible gap="sm">
      <Row gap="md">
        <Column isFlexible>
          <Text variant="detail">{label}</Text>
        </Column>
        <Text variant="detail" isStrong isNumeric>
          {limit === null ? count : t`${count} of ${limit}`}
        </Text>
      </Row>
      {limit !== null && <RatioBar ratio={Math.min(count / limit, 1)} color={TONES[tone].foreground} height={8} />}
    </Column>
  );
}
