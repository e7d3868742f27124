export function useStaffBusinessesBadgeCount(): number {
  return 0;
}
