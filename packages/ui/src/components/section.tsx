import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="detail" color="textMuted" isStrong headingLevel={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}
