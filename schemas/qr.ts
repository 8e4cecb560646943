import { z } from 'zod';
import { id } from './records/fields';
import { note } from './records/notes';
import { cardDetails } from './records/sharing';

/** The most characters in a code, once it is compressed and encoded. */
export const QR_LIMIT = 2000;

const sharedNote = note.pick({ title: true, body: true });
export type SharedNote = z.infer<typeof sharedNote>;

const sharedCard = cardDetails.extend({ id: id.toLowerCase() });
export type SharedCard = z.infer<typeof sharedCard>;

export const qrPayload = z.discriminatedUnion('t', [
  z.object({ t: z.literal('note'), v: z.literal(1), d: sharedNote }),
  z.object({ t: z.literal('card'), v: z.literal(1), d: sharedCard }),
]);
export type QrPayload = z.infer<typeof qrPayload>;
