export function useStaffOrdersBadgeCount(): number {
  return 0;
}
