import { checkDepositRules, checkProcessingRules, serviceSchema } from '@salon/api/routes/services';
import type { BusinessWriteContext } from '../../context';
import { parseInput } from '../../http/validation';
import { getService } from './list-services';

const validServiceSchema = serviceSchema.narrow(checkDepositRules).narrow(checkProcessingRules);

/** Checks the stored service, which includes the fields that the request left out. An error rolls the write back. */
export async function assertServiceRules(
  { transaction, business }: BusinessWriteContext,
  serviceId: string,
): Promise<void> {
  parseInput(validServiceSchema, await getService(transaction, business.id, serviceId), 'service');
}
