import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** Puts a label above a control, and its hint or error below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="detail" isStrong>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
