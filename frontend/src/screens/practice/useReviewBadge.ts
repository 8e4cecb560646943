export function useReviewBadge(): string | undefined {
  return undefined;
}
