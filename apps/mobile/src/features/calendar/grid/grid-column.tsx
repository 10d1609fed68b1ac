import { useLingui } from '@lingui/react/macro';
import { useFormatters } from '@salon/ui/i18n/use-formatters';
import { useColors } from '@salon/ui/theme/colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openNewAppointment } from '../calendar-links';
import { getOpeningMinute } from '../layout/calendar-columns';
import { GRID_HEIGHT } from '../layout/grid-geometry';
import { toWallClock } from '../layout/minute-ranges';
import type { GridOptions, PageColumn } from '../layout/page-layout';
import { AppointmentCard } from './appointment-card';
import { AppointmentGap } from './appointment-gap';
import { NowLine } from './now-line';
import { ReleasedMarker } from './released-marker';
import { SlotArea } from './slot-area';
import { TimeBlockCard } from './time-block-card';

interface GridColumnProps {
  column: PageColumn;
  width: number;
  options: GridOptions;
}

export function GridColumn({ column, width, options: { business, staff, hasTeam } }: GridColumnProps): ReactNode {
  const { date, staffMember, blocks, gaps, markers, cards } = column;
  const { t } = useLingui();
  const colors = useColors();
  const { formatLongDate } = useFormatters();
  const columnLabel = hasTeam && staffMember ? `${formatLongDate(date)}, ${staffMember.name}` : formatLongDate(date);

  return (
    <View style={[styles.column, { width, borderColor: colors.separator }]}>
      <SlotArea
        label={t`Book on ${columnLabel}`}
        stepMinutes={business.slotStepMinutes}
        defaultMinute={getOpeningMinute(business, date)}
        onPress={(minute) => openNewAppointment({ start: toWallClock(date, minute), staffId: staffMember?.id })}
      />
      {blocks.map((block) => (
        <TimeBlockCard
          key={block.timeBlock.id}
          block={block}
          staffName={staffMember ? undefined : staff.find(({ id }) => id === block.timeBlock.staffId)?.name}
        />
      ))}
      {gaps.map((gap) => (
        <AppointmentGap key={`${gap.appointment.id}/${gap.range.start}`} gap={gap} width={width} />
      ))}
      {markers.map((marker) => (
        <ReleasedMarker key={marker.appointments[0].id} marker={marker} columnLabel={columnLabel} />
      ))}
      {cards.map((card) => (
        <AppointmentCard key={`${card.appointment.id}/${card.partIndex}`} card={card} columnLabel={columnLabel} />
      ))}
      <NowLine date={date} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { height: GRID_HEIGHT, borderLeftWidth: StyleSheet.hairlineWidth } });
