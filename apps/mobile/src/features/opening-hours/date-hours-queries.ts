import type { Holiday } from '@salon/api/routes/date-hours';
import type { LocalDate } from '@salon/domain/local-date';
import type { TimeRange } from '@salon/domain/opening-hours';
import { useLocale } from '@salon/ui/i18n/use-formatters';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../session/session-context';
import { useConfirmHoursChange } from './use-confirm-hours-change';

export function useHolidays(): UseQueryResult<Holiday[]> {
  const api = useApi();
  const locale = useLocale();
  return useQuery({
    queryKey: ['holidays', locale],
    queryFn: async () => (await api.request('GET /api/holidays', {})).items,
  });
}

/**
 * Returns a function that sets the hours of `date`, or restores the weekday's hours when `hours` is `null`.
 * It resolves to `false` if the owner declines because of the affected appointments.
 */
export function useSaveDateHours(): (date: LocalDate, hours: TimeRange[] | null) => Promise<boolean> {
  const api = useApi();
  const queryClient = useQueryClient();
  const confirmHoursChange = useConfirmHoursChange();

  return async (date, hours) => {
    const isConfirmed = await confirmHoursChange(({ dateHours }) => {
      const otherEntries = dateHours.filter((entry) => entry.date !== date);
      return { dateHours: hours ? [...otherEntries, { date, hours }] : otherEntries };
    });
    if (!isConfirmed) return false;

    if (hours) {
      await api.request('POST /api/date-hours', { body: { date, hours } });
    } else {
      await api.request('DELETE /api/date-hours/:date', { params: { date } });
    }
    await queryClient.invalidateQueries({ queryKey: ['business'] });
    return true;
  };
}
