import { useLingui } from '@lingui/react/macro';
import { findTimeRangeError, type TimeRange } from '@salon/domain/opening-hours';
import { IconButton } from '@salon/ui/components/icon-button';
import { Column } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import { MESSAGE_BY_REASON } from '@salon/ui/i18n/validation-messages';
import { spacing } from '@salon/ui/theme/metrics';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SwitchRow } from '../../components/switch-row';
import { TimeRangeRow } from './time-range-row';
import { DEFAULT_TIME_RANGE, suggestNextRange } from './weekly-hours';

interface DayHoursEditorProps {
  dayName: string;
  /** Shown when the day has no `ranges`. */
  closedLabel: string;
  ranges: TimeRange[];
  /** The salon's hours on this weekday, which the day gets when it is switched on. */
  regularRanges: TimeRange[];
  onChange: (ranges: TimeRange[]) => void;
  onCopy?: () => void;
}

export function DayHoursEditor({
  dayName,
  closedLabel,
  ranges,
  regularRanges,
  onChange,
  onCopy,
}: DayHoursEditorProps): ReactNode {
  const { t } = useLingui();
  const isOpen = ranges.length > 0;
  const initialRanges = regularRanges.length > 0 ? regularRanges : [DEFAULT_TIME_RANGE];
  const nextRange = isOpen ? suggestNextRange(ranges) : null;
  const rangeError = findTimeRangeError(ranges);

  const dayButtons = (
    <>
      {nextRange && (
        <IconButton icon={Plus} label={t`Add hours on ${dayName}`} onPress={() => onChange([...ranges, nextRange])} />
      )}
      {onCopy && <IconButton icon={Copy} label={t`Copy ${dayName} to other days`} onPress={onCopy} />}
    </>
  );

  return (
    <Column>
      <SwitchRow
        title={dayName}
        subtitle={isOpen ? undefined : closedLabel}
        value={isOpen}
        onChange={(shouldOpen) => onChange(shouldOpen ? initialRanges : [])}
      />
      {isOpen && (
        <Column gap="sm" style={styles.ranges}>
          {ranges.map((range, index) => (
            <TimeRangeRow
              key={index}
              dayName={dayName}
              range={range}
              onChange={(changedRange) => onChange(ranges.map((other) => (other === range ? changedRange : other)))}
            >
              {index === 0 ? (
                dayButtons
              ) : (
                <IconButton
                  icon={X}
                  color="textMuted"
                  label={t`Remove these hours on ${dayName}`}
                  onPress={() => onChange(ranges.filter((other) => other !== range))}
                />
              )}
            </TimeRangeRow>
          ))}
          {rangeError && (
            <Text variant="caption" color="danger" role="alert">
              {t(MESSAGE_BY_REASON[rangeError])}
            </Text>
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ranges: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingBottom: spacing.md },
});
