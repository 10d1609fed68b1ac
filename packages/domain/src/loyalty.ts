export interface LoyaltySettings {
  loyaltyEnabled: boolean;
  loyaltyVisitsNeeded: number;
}

export interface LoyaltyCounts {
  visitCount: number;
  stampCount: number;
}

export function isRewardReady({ stampCount }: Pick<LoyaltyCounts, 'stampCount'>, settings: LoyaltySettings): boolean {
  return settings.loyaltyEnabled && stampCount >= settings.loyaltyVisitsNeeded;
}

export function getCountsAfterCompletion(counts: LoyaltyCounts, { loyaltyEnabled }: LoyaltySettings): LoyaltyCounts {
  return addToCounts(counts, { visitDelta: 1, stampDelta: loyaltyEnabled ? 1 : 0 });
}

/** Uses the appointment's `stampGranted`, because the settings may have changed since its completion. */
export function getCountsAfterUndo(counts: LoyaltyCounts, { stampGranted }: { stampGranted: boolean }): LoyaltyCounts {
  return addToCounts(counts, { visitDelta: -1, stampDelta: stampGranted ? -1 : 0 });
}

export function getCountsAfterRedemption(counts: LoyaltyCounts, settings: LoyaltySettings): LoyaltyCounts {
  return addToCounts(counts, { visitDelta: 0, stampDelta: -settings.loyaltyVisitsNeeded });
}

export function getCountsAfterAdjustment(counts: LoyaltyCounts, stampDelta: number): LoyaltyCounts {
  return addToCounts(counts, { visitDelta: 0, stampDelta });
}

/** The counts stop at 0, because a stamp that is taken back may already have been redeemed. */
function addToCounts(
  { visitCount, stampCount }: LoyaltyCounts,
  { visitDelta, stampDelta }: { visitDelta: number; stampDelta: number },
): LoyaltyCounts {
  return { visitCount: Math.max(visitCount + visitDelta, 0), stampCount: Math.max(stampCount + stampDelta, 0) };
}
