import { useLingui } from '@lingui/react/macro';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import { BORDER_RADIUS, spacing } from '@salon/ui/theme/metrics';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { QueuedWrite, WriteRequest } from '../../offline/queued-write';
import { describeSubject, listEnteredValues, TITLE_BY_ROUTE_KEY } from './describe-write';

export function WriteHeading({ write: { request, subjects = [] } }: { write: QueuedWrite }): ReactNode {
  const { t } = useLingui();
  const formatters = useFormatters();
  return (
    <Column>
      <Text isStrong headingLevel={3}>
        {t(TITLE_BY_ROUTE_KEY[request.routeKey])}
      </Text>
      {subjects.length > 0 && (
        <Text variant="detail" color="textMuted">
          {subjects.map((subject) => describeSubject(subject, formatters)).join('\n')}
        </Text>
      )}
    </Column>
  );
}

export function EnteredValues({ request }: { request: WriteRequest }): ReactNode {
  const { i18n } = useLingui();
  const values = listEnteredValues(request, i18n);
  return values.length > 0 && <QuotedText text={values.join('\n')} />;
}

/** The text is selectable, so that the owner can copy it before discarding the write. */
export function QuotedText({ label, text }: { label?: string; text: string }): ReactNode {
  const colors = useColors();
  return (
    <Column gap="xs" style={[styles.quote, { backgroundColor: colors.surfaceMuted }]}>
      {label ? (
        <Text variant="caption" color="textMuted" isStrong>
          {label}
        </Text>
      ) : null}
      <Text selectable>{text}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ quote: { padding: spacing.md, borderRadius: BORDER_RADIUS } });
