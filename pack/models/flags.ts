export const MODEL_FLAGS = {
  /** Adds both default models. */
  models: { type: 'boolean' },
  /** A file, a folder that holds one, or OWNER/REPOSITORY/FILE on Hugging Face. */
  model: { type: 'string' },
  voice: { type: 'string' },
  /** The maker and the licence, which the app shows. */
  'model-credit': { type: 'string' },
  'voice-credit': { type: 'string' },
} as const;
