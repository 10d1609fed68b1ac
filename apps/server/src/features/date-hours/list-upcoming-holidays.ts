import type { Holiday } from '@salon/api/routes/date-hours';
import { addDays, type LocalDate } from '@salon/domain/local-date';
import type { Locale } from '@salon/domain/locale';
import { getDatePart } from '@salon/domain/wall-clock';

/** Lists the Dutch public holidays in the 365 days from `today`. */
export async function listUpcomingHolidays(today: LocalDate, locale: Locale): Promise<Holiday[]> {
  // Loaded on first use, because the package holds the rules of every country and few requests need it.
  const { default: Holidays } = await import('date-holidays');
  // The package gives two official holidays, Good Friday and Liberation Day, the type `school`.
  const dutchHolidays = new Holidays('NL', { types: ['public', 'school'] });

  const currentYear = Number(today.slice(0, 4));
  return [currentYear, currentYear + 1]
    .flatMap((year) => dutchHolidays.getHolidays(year, locale))
    .map(({ date, name }) => ({ date: getDatePart(date), name }))
    .filter(({ date }) => date >= today && date < addDays(today, 365));
}
