import { useLingui } from '@lingui/react/macro';
import type { TimeRange } from '@salon/domain/opening-hours';
import { Row } from '@salon/ui/components/layout';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PickerButton } from '../../components/picker-button';

interface TimeRangeRowProps {
  dayName: string;
  range: TimeRange;
  onChange: (range: TimeRange) => void;
  /** The buttons at the end of the row. */
  children: ReactNode;
}

export function TimeRangeRow({ dayName, range, onChange, children }: TimeRangeRowProps): ReactNode {
  const { t } = useLingui();
  return (
    <Row canWrap style={styles.row}>
      <Row gap="sm">
        <PickerButton
          mode="time"
          label={t`${dayName} from`}
          value={range.start}
          onChange={(start) => onChange({ ...range, start })}
        />
        <Text color="textMuted" aria-hidden>
          –
        </Text>
        <PickerButton
          mode="time"
          label={t`${dayName} until`}
          value={range.end}
          onChange={(end) => onChange({ ...range, end: end === '00:00' ? '24:00' : end })}
        />
      </Row>
      <Row>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
