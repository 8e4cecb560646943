export function useStudyUpkeep(): void {}
