export function useModelUpkeep(): void {}
