export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** Every engine gets the same settings, so that a model behaves alike on each. */
export const MODEL_SETTINGS = { contextTokens: 2048, answerTokens: 220, temperature: 0 };

/** A token holds at least one byte, so this is true for any model's vocabulary. */
export function fitsContext(messages: ChatMessage[]): boolean {
  const bytes = new TextEncoder().encode(JSON.stringify(messages)).length;
  return bytes + MODEL_SETTINGS.answerTokens < MODEL_SETTINGS.contextTokens;
}

/** Gives the model's reply, or null when it was cut short. */
export type Complete = (messages: ChatMessage[], signal: AbortSignal) => Promise<string | null>;

export interface LoadedModel {
  /** One call at a time. Settles only once the engine is free again. */
  complete: Complete;
  release(): Promise<void>;
}

export interface LocalModel {
  /** `path` is a GGUF file's, relative to the app's folder. */
  load(path: string): Promise<LoadedModel>;
}

const SYSTEM_AND_APP_BYTES = 1.5e9;

/** The least memory for a phone to run a model of this size: its weights, and as much to work in. */
export function memoryNeeded(fileSize: number): number {
  return SYSTEM_AND_APP_BYTES + 2 * fileSize;
}
