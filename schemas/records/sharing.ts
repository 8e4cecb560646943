import { z } from 'zod';
import { requiredText, textUpTo } from '../text';
import { id, instant } from './fields';
import { subject, SUBJECT_NAME_LIMIT } from './notes';

export const NICKNAME_LIMIT = 30;
export const ABOUT_LIMIT = 200;
const SUBJECTS_LIMIT = 12;

// prettier-ignore
export const CARD_GRADES = ['K', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12', 'College'] as const;
export type CardGrade = (typeof CARD_GRADES)[number];

/** What a card's owner fills in. */
export const cardDetails = z.object({
  nickname: requiredText(NICKNAME_LIMIT, 'Choose a nickname.'),
  grade: z.enum(CARD_GRADES, 'Choose your grade.'),
  subjects: z
    .array(subject.shape.name)
    .max(SUBJECTS_LIMIT, `Choose at most ${SUBJECTS_LIMIT} subjects.`),
  /** Empty when there is none. */
  favourite: textUpTo(SUBJECT_NAME_LIMIT),
  about: textUpTo(ABOUT_LIMIT),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
});
export type CardDetails = z.infer<typeof cardDetails>;

const shareCard = cardDetails.extend({
  id,
  isMine: z.boolean(),
  importedAt: instant.nullable(),
});
export type ShareCard = z.infer<typeof shareCard>;

export const sharingCollections = { shareCards: shareCard };
