import { useLingui } from '@lingui/react/macro';
import type { Appointment } from '@salon/api/routes/appointments';
import { Chip } from '@salon/ui/components/chip';
import { Row } from '@salon/ui/components/layout';
import { Section } from '@salon/ui/components/section';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDependencies } from '../../dependencies';
import { createRebookUrl, getRebookingDate } from './rebook';

const WEEK_COUNTS = [2, 3, 4, 5, 6, 8];

export function RebookSection({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useLingui();
  const { getCurrentTime } = useDependencies();

  function openNewAppointment(weekCount: number): void {
    router.push(createRebookUrl(appointment, getRebookingDate(appointment, weekCount, getCurrentTime())));
  }

  return (
    <Section title={t`Book again in`}>
      <Row gap="sm" canWrap>
        {WEEK_COUNTS.map((weekCount) => (
          <Chip
            key={weekCount}
            label={t`${weekCount} weeks`}
            onPress={() => openNewAppointment(weekCount)}
            style={styles.chip}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, minWidth: '30%' } });
