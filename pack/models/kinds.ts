import { memoryNeeded } from '@chalkpack/core/generate/model';
import type { PackFileName } from '@chalkpack/schemas/manifest';

export interface ModelKind {
  flag: 'model' | 'voice';
  name: PackFileName;
  format: string;
  /** Picks its file out of a folder. */
  fileName: RegExp;
  /** The first four bytes of every such file. */
  magic: string;
  standard: { source: string; credit: string };
  minMemory?: (size: number) => number;
}

export const MODEL_KINDS: ModelKind[] = [
  {
    flag: 'voice',
    name: 'voice.bin',
    format: 'whisper.cpp ggml',
    fileName: /\.bin$/i,
    magic: 'lmgg',
    standard: {
      source: 'ggerganov/whisper.cpp/ggml-base.en-q5_1.bin',
      credit: 'Whisper base.en by OpenAI, converted for whisper.cpp. MIT License.',
    },
  },
  {
    flag: 'model',
    name: 'model.gguf',
    format: 'GGUF',
    fileName: /\.gguf$/i,
    magic: 'GGUF',
    standard: {
      source: 'unsloth/Qwen3.5-0.8B-GGUF/Qwen3.5-0.8B-Q4_K_M.gguf',
      credit: 'Qwen3.5 0.8B by Alibaba Cloud, converted by Unsloth. Apache License 2.0.',
    },
    minMemory: memoryNeeded,
  },
];
