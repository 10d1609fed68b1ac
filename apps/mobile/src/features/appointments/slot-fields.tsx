import { useLingui } from '@lingui/react/macro';
import { getDatePart, getTimePart, type DateTimeString, type TimeOfDay } from '@salon/domain/wall-clock';
import { Field } from '@salon/ui/components/field';
import { Column, Row } from '@salon/ui/components/layout';
import { Notice } from '@salon/ui/components/notice';
import type { ReactNode } from 'react';
import { PickerButton } from '../../components/picker-button';
import { useCalendarWeek } from '../schedule/calendar-queries';
import { AvailableTimes } from './available-times';
import { findOverlappingAppointment, type ProposedAppointment } from './staff-availability';

interface SlotFieldsProps {
  proposal: ProposedAppointment;
  onChangeStart: (start: DateTimeString) => void;
}

/** The date and time of an appointment, with what the calendar has free on that date. */
export function SlotFields({ proposal, onChangeStart }: SlotFieldsProps): ReactNode {
  const { t } = useLingui();
  const date = getDatePart(proposal.start);
  const time = getTimePart(proposal.start);
  const { data: calendar } = useCalendarWeek(date);
  const overlappingAppointment = calendar && findOverlappingAppointment(proposal, calendar);

  function changeTime(newTime: TimeOfDay): void {
    onChangeStart(`${date}T${newTime}`);
  }

  return (
    <>
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <Field label={t`Date`}>
            <PickerButton
              mode="date"
              label={t`Date`}
              value={date}
              onChange={(newDate) => onChangeStart(`${newDate}T${time}`)}
            />
          </Field>
        </Column>
        <Column isFlexible>
          <Field label={t`Time`}>
            <PickerButton mode="time" label={t`Time`} value={time} onChange={changeTime} />
          </Field>
        </Column>
      </Row>
      {overlappingAppointment && <OverlapNotice {...overlappingAppointment} />}
      {calendar && proposal.services.length > 0 && (
        <AvailableTimes proposal={proposal} calendar={calendar} onSelect={changeTime} />
      )}
    </>
  );
}

function OverlapNotice({ start, end }: { start: DateTimeString; end: DateTimeString }): ReactNode {
  const { t } = useLingui();
  const startTime = getTimePart(start);
  const endTime = getTimePart(end);
  return <Notice tone="danger" message={t`This overlaps the appointment from ${startTime} to ${endTime}.`} />;
}
