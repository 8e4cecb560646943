export function usePlannerBadge(): string | undefined {
  return undefined;
}
