import { formatQuantity } from '@callsign-lookup/core';

export function formatLicenseCount(count: number, hasMore = false): string {
  const countText = formatQuantity(count, 'active license');
  return hasMore ? `First ${countText}` : countText;
}
