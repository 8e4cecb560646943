import {
  QR_LIMIT,
  qrPayload,
  type QrPayload,
  type SharedCard,
  type SharedNote,
} from '@chalkpack/schemas/qr';
import { NOTE_BODY_LIMIT, NOTE_TITLE_LIMIT } from '@chalkpack/schemas/records/notes';
import { countCharacters, fitsIn } from '@chalkpack/schemas/text';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { decompressSync, strFromU8, strToU8, zlibSync } from 'fflate';
import { firstCharacters, headline } from '../text/cut';

export const NOT_A_STUDY_CODE = 'Not a study QR code.';

/** A crafted code could inflate a thousandfold. */
const INFLATED_LIMIT = 100_000;

/** Null when it does not fit. Parsing first leaves out every field that is not for sharing. */
function encode(payload: QrPayload): string | null {
  const json = strToU8(JSON.stringify(qrPayload.parse(payload)));
  if (json.length > INFLATED_LIMIT) return null;
  const code = toBase64(zlibSync(json, { level: 9 }));
  return code.length <= QR_LIMIT ? code : null;
}

/** Null for anything but a valid note or card. */
export function readCode(code: string): QrPayload | null {
  if (code.length > QR_LIMIT) return null;
  try {
    const json = decompressSync(fromBase64(code), { out: new Uint8Array(INFLATED_LIMIT + 1) });
    return json.length > INFLATED_LIMIT ? null : qrPayload.parse(JSON.parse(strFromU8(json)));
  } catch {
    return null;
  }
}

/** Null when the card holds too much. */
export function cardCode(card: SharedCard): string | null {
  return encode({ t: 'card', v: 1, d: card });
}

export interface NoteCode {
  code: string;
  /** The start of the body that the code holds. */
  kept: string;
}

/** The code for as much of a note as fits. */
export function noteCode({ title, body }: SharedNote): NoteCode {
  const shortTitle = fitsIn(title, NOTE_TITLE_LIMIT) ? title : headline(title, NOTE_TITLE_LIMIT);
  const holding = (count: number): NoteCode | null => {
    const start = firstCharacters(body, count);
    // A cut word could mislead: 1776 would arrive as 17.
    const kept = start === body ? body : start.replace(/\s\S{0,30}$/, '').trimEnd();
    const code = encode({ t: 'note', v: 1, d: { title: shortTitle, body: kept } });
    return code === null ? null : { code, kept };
  };

  const whole = holding(NOTE_BODY_LIMIT);
  if (whole) return whole;
  let [fits, tooMany] = [0, Math.min(NOTE_BODY_LIMIT, countCharacters(body))];
  while (tooMany - fits > 1) {
    const count = Math.floor((fits + tooMany) / 2);
    if (holding(count)) fits = count;
    else tooMany = count;
  }
  // Accents can be piled on a title until it fills a code by itself.
  return holding(fits) ?? noteCode({ title: '', body });
}
