export function formatLicenseCount(count: number, hasMore = false): string {
  const countText = `${count} active ${count === 1 ? 'license' : 'licenses'}`;
  return hasMore ? `First ${countText}` : countText;
}
