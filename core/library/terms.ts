import { stemmer } from 'stemmer';
import { fold } from '../text/fold';

export function wordsOf(text: string): string[] {
  return (
    fold(text)
      .replace(/'s\b|'/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

export function termsOf(text: string): string[] {
  return wordsOf(text).map((word) => stemmer(word));
}
