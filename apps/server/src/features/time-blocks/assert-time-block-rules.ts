import { checkTimeBlockRules, type NewTimeBlock } from '@salon/api/routes/calendar';
import { type } from 'arktype';
import type { BusinessWriteContext } from '../../context';
import { parseInput } from '../../http/validation';
import { getStaffMember } from '../staff/read-staff-members';

const validPeriodSchema = type({ start: 'Date', end: 'Date' }).narrow(checkTimeBlockRules);

/** Checks that the staff member belongs to the business and that the block ends after its start. */
export async function assertTimeBlockRules(
  { transaction, business }: BusinessWriteContext,
  { staffId, start, end }: NewTimeBlock,
): Promise<void> {
  if (staffId) await getStaffMember(transaction, business.id, staffId);
  parseInput(validPeriodSchema, { start, end }, 'timeBlock');
}
