import type { LoyaltyCounts } from '@salon/domain/loyalty';
import type { BusinessWriteContext } from '../../context';
import { getClientRow } from '../clients/get-client-row';
import { updateClientRow } from '../clients/update-client-row';

/** The business lock keeps the counts from changing between the read and the write. */
export async function updateLoyaltyCounts(
  context: BusinessWriteContext,
  clientId: string,
  getNewCounts: (counts: LoyaltyCounts) => LoyaltyCounts,
): Promise<void> {
  const client = await getClientRow(context, clientId);
  await updateClientRow(context, clientId, getNewCounts(client));
}
