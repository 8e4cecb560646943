import type { Passage } from '@chalkpack/core/library/passage';
import { fold } from '@chalkpack/core/text/fold';

/** A passage on its way into the pack. */
export interface Draft extends Omit<Passage, 'text'> {
  otherNames: string[];
  mature: boolean;
  /** Where to look when something is wrong with it, such as "plants.md:12". */
  place: string;
}

export interface TextFile {
  path: string;
  text: string;
}

/** Made from what a passage is about, so that it outlasts edits to the text and moves between files. */
export function passageId(...parts: string[]): string {
  return parts.map((part) => (fold(part).match(/[\p{L}\p{N}]+/gu) ?? []).join('-')).join('/');
}

/** Keeps plain text from being read as Markdown. */
export function escapeMarkdown(text: string): string {
  return text.replace(/[\\*_`[\]<>#|~]/g, '\\$&');
}
