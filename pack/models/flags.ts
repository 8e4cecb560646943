export const MODEL_FLAGS = {} as const;
