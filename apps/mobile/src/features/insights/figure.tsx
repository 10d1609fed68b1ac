import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';

/** A headline number, which a screen reader reads together with its label and detail. */
export function Figure({ label, value, detail }: { label: string; value: string; detail?: string }): ReactNode {
  return (
    <Column accessible>
      <Text variant="detail" color="textMuted" isStrong>
        {label}
      </Text>
      <Text variant="title" isNumeric>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}
