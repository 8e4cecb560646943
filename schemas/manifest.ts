import { z } from 'zod';

/** Raised when an app could no longer read a pack, or a pack no longer serve an app. */
export const PACK_FORMAT = 1;

/** The files that the app knows, in the order it downloads them. */
export const PACK_FILE_NAMES = ['library.db', 'voice.bin', 'model.gguf'] as const;
export const packFileName = z.enum(PACK_FILE_NAMES);
export type PackFileName = z.infer<typeof packFileName>;

const sha256 = z.hash('sha256').toLowerCase();
const bytes = z.int().nonnegative();

const manifestFile = z.object({
  name: z.string().regex(/^\w[\w.-]*$/),
  /** Absolute, or relative to the manifest. */
  url: z.string().min(1),
  /** Of the bytes as served. */
  sha256,
  size: bytes.optional(),
  parts: z
    .array(z.object({ size: bytes.positive(), sha256 }))
    .min(1)
    .optional(),
  /** Present when the file travels gzipped. */
  unpackedSize: bytes.optional(),
  /** A phone with less memory than this is not offered the file. */
  minMemory: bytes.optional(),
  /** Who made a model, and its licence. */
  credit: z.string().optional(),
});
export type ManifestFile = z.infer<typeof manifestFile>;

export const manifest = z.object({
  format: z.int().default(PACK_FORMAT),
  version: z.string().min(1),
  size: bytes,
  files: z.array(manifestFile).min(1),
});
export type Manifest = z.infer<typeof manifest>;
