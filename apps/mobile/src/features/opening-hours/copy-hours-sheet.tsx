import { useLingui } from '@lingui/react/macro';
import { capitalizeText } from '@salon/domain/formatters';
import { Button } from '@salon/ui/components/button';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../../components/bottom-sheet';
import { CheckboxList } from '../../components/checkbox-list';
import { WEEKDAYS_FROM_MONDAY } from './weekly-hours';

interface CopyHoursSheetProps {
  sourceWeekday: number;
  onCopy: (targetWeekdays: number[]) => void;
  onClose: () => void;
}

export function CopyHoursSheet({ sourceWeekday, onCopy, onClose }: CopyHoursSheetProps): ReactNode {
  const { t } = useLingui();
  const { formatWeekday } = useFormatters();
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const options = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekday !== sourceWeekday).map((weekday) => ({
    value: weekday,
    label: capitalizeText(formatWeekday(weekday)),
  }));

  return (
    <BottomSheet title={t`Copy to other days`} onClose={onClose}>
      <CheckboxList options={options} values={targetWeekdays} onChange={setTargetWeekdays} />
      <Button label={t`Copy hours`} disabled={targetWeekdays.length === 0} onPress={() => onCopy(targetWeekdays)} />
    </BottomSheet>
  );
}
