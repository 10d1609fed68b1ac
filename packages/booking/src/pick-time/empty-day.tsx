import { useLingui } from '@lingui/react/macro';
import type { LocalDate } from '@salon/domain/local-date';
import { getOpeningHoursOnDate } from '@salon/domain/opening-hours';
import { Text } from '@salon/ui/components/text';
import type { ReactNode } from 'react';
import type { Selection } from '../selection';

export function EmptyDay({ selection, date }: { selection: Selection; date: LocalDate }): ReactNode {
  const { t } = useLingui();
  if (getOpeningHoursOnDate(selection.business, date).length > 0) return null;
  return <Text variant="detail" color="textMuted" isCentered>{t`The salon is closed.`}</Text>;
}
