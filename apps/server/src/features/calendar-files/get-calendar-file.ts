import { ApiError } from '@salon/api/errors';
import { DEFAULT_LOCALE } from '@salon/domain/locale';
import type { ServerContext } from '../../context';
import { selectBusinessContact } from '../business/business-contact';
import { serviceLinesJson } from '../services/service-lines';
import { createCalendarFile, type CalendarFile } from './create-calendar-file';

export async function getCalendarFile(
  { database, config }: ServerContext,
  managementToken: string,
): Promise<CalendarFile> {
  const appointment = await database
    .selectFrom('appointments')
    .selectAll()
    .select([selectBusinessContact('appointments.businessId').as('business'), serviceLinesJson.as('services')])
    .where('managementToken', '=', managementToken)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'No appointment has this managementToken'));

  return createCalendarFile(config, [appointment], appointment.contactLocale ?? DEFAULT_LOCALE);
}
