export function useStaffPricesBadgeCount(): number {
  return 0;
}
