import { NOTE_BODY_LIMIT, NOTE_TITLE_LIMIT, type Note } from '@chalkpack/schemas/records/notes';
import { fitsIn } from '@chalkpack/schemas/text';
import { headline, splitText } from '../text/cut';

export type NoteText = Pick<Note, 'title' | 'body'>;

/** A text of any length as one note, or as several numbered ones. */
export function noteParts({ title, body }: NoteText): NoteText[] {
  return splitText(body, NOTE_BODY_LIMIT).map((piece, index, { length }) => {
    const number = length > 1 ? ` (${index + 1} of ${length})` : '';
    const name = length > 1 ? noteName({ title: title.trim(), body }) : title;
    const short = headline(name, NOTE_TITLE_LIMIT - number.length);
    return { title: short + number, body: piece };
  });
}

/** For text that the user typed, where a title that has to be shortened stays whole in the body. */
export function typedParts({ title, body }: NoteText): NoteText[] {
  const fits = fitsIn(title, NOTE_TITLE_LIMIT);
  return noteParts({ title, body: fits ? body : `${title}\n\n${body}` });
}

/** What a list calls a note: its title, or else its first line. */
export function noteName({ title, body }: NoteText): string {
  return title || headline(/\S.{0,400}/.exec(body)?.[0] ?? 'Untitled note', 50);
}
