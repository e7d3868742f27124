import type { BusinessDetails, BusinessProfile } from '@petik/domain';

export function buildPendingBusinessProfile(
  userId: string,
  { companyName, regNo }: BusinessDetails,
  nowMs: number,
): BusinessProfile {
  return {
    userId,
    companyName,
    regNo,
    status: 'pending',
    rejectionReason: null,
    appliedAt: nowMs,
    reviewedAt: null,
  };
}
