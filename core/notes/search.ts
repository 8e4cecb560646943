import type { Note } from '@chalkpack/schemas/records/notes';
import { fold } from '../text/fold';
import type { NoteText } from './parts';

const WORDS_BEFORE_MATCH = 3;
const EXCERPT_WORDS = 30;
const NOTES_PER_TURN = 500;

/** An edit makes a new record, so what is kept here can never be out of date. */
const foldedNotes = new WeakMap<Note, NoteText>();

/** The same few accents and curly quotes turn up in note after note. */
const foldedLetters = new Map<string, string>();

/** The latest edit first. The parts of one long text share a time, and stay in their order. */
export function newestFirst(notes: readonly Note[]): Note[] {
  return [...notes].sort((a, b) => +(a.updatedAt < b.updatedAt) - +(a.updatedAt > b.updatedAt));
}

/** The notes that hold every word of the query; first, those with all of them in the title. */
export function searchNotes(notes: readonly Note[], query: string): Note[] {
  const terms = termsOf(query);
  const byTitle: Note[] = [];
  const others: Note[] = [];
  for (const note of notes) {
    const { title, body } = foldedNotes.get(note) ?? foldedEnough(note, terms);
    if (!terms.every((term) => title.includes(term) || body.includes(term))) continue;
    (terms.every((term) => title.includes(term)) ? byTitle : others).push(note);
  }
  return [...newestFirst(byTitle), ...newestFirst(others)];
}

/** Does the slow part of the first search ahead of it, in turns that leave room for typing. */
export async function prepareSearch(notes: readonly Note[]): Promise<void> {
  for (let start = 0; start < notes.length; start += NOTES_PER_TURN) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve));
    notes.slice(start, start + NOTES_PER_TURN).forEach(folded);
  }
}

/** The words around the first match, or the opening words when there is none. */
export function excerpt(body: string, query: string): { word: string; matches: boolean }[] {
  const terms = termsOf(query);
  const isMatch = (word: string): boolean => terms.some((term) => foldWords(word).includes(term));
  const words = body.match(/\S+/g) ?? [];
  const start = Math.max(0, words.findIndex(isMatch) - WORDS_BEFORE_MATCH);
  const shown = [...(start > 0 ? ['…'] : []), ...words.slice(start, start + EXCERPT_WORDS)];
  return shown.map((word) => ({ word, matches: isMatch(word) }));
}

function termsOf(query: string): string[] {
  return fold(query).match(/\S+/g) ?? [];
}

/** The first letters typed are in most notes just as they are, so they need not wait for folding. */
function foldedEnough(note: Note, terms: readonly string[]): NoteText {
  const { title, body } = note;
  return terms.every((term) => body.includes(term))
    ? { title: foldWords(title), body }
    : folded(note);
}

function folded(note: Note): NoteText {
  let text = foldedNotes.get(note);
  if (!text) {
    text = { title: foldWords(note.title), body: foldWords(note.body) };
    foldedNotes.set(note, text);
  }
  return text;
}

/** Folding is slow, and ASCII needs only its case changed. */
function foldWords(text: string): string {
  return text.replace(/[^\0-\x7f]+/g, foldRun).toLowerCase();
}

function foldRun(run: string): string {
  const plain = foldedLetters.get(run) ?? (fold(run) || run.replace(/\S/g, ''));
  if (run.length === 1) foldedLetters.set(run, plain);
  return plain;
}
