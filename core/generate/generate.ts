import { answerReply, answerRequest, type SourcePassage } from '@chalkpack/schemas/answer';
import type { GradeBand } from '@chalkpack/schemas/school';
import { soundsInDanger } from '../answer/safety';
import type { Passage } from '../library/passage';
import { withDeadline } from './abort';
import { checkWording, type GeneratedPart } from './check/check';
import { ONLINE_CEILING_MS, type AnswerService } from './client';
import { isCopy, shortfall } from './shortfall';
import { fitsContext, type Complete } from './model';
import { buildPrompt } from './prompt';
import { trimPassages } from './trim';

export interface Question {
  question: string;
  band: GradeBand;
  passages: readonly Pick<Passage, 'id' | 'title' | 'text'>[];
  /** Null when the library has no answer, and then `passages` are only near misses. */
  libraryAnswer: string | null;
}

export interface GeneratedAnswer {
  mode: 'offline' | 'online';
  parts: GeneratedPart[];
}

const LOCAL_CEILING_MS = 120_000;

/** Null when the reply is unfit to show. Rejects on a timeout, a refusal or a malformed reply. */
export async function askService(
  service: AnswerService,
  asked: Question,
  installId: string,
  stop: AbortSignal,
): Promise<GeneratedPart[] | null> {
  if (soundsInDanger(asked.question)) return null;
  const passages = sourcesOf(asked);
  const request = answerRequest.parse({ ...asked, gradeBand: asked.band, passages, installId });
  const { answer, citations } = answerReply.parse(
    await withDeadline(ONLINE_CEILING_MS, stop, (signal) => service(request, signal)),
  );
  const isSent = (cited: string): boolean => passages.some(({ id }) => id === cited);
  return citations.every(isSent) ? accept(answer, passages, asked) : null;
}

/**
 * Null when the reply is unfit to show, or only copies the library answer. A small model invents
 * facts, so it is never asked to guess.
 */
export async function askModel(
  complete: Complete,
  asked: Question,
  stop: AbortSignal,
): Promise<GeneratedPart[] | null> {
  const { question, band, libraryAnswer } = asked;
  if (libraryAnswer === null || soundsInDanger(question)) return null;
  const passages = sourcesOf(asked);
  const notes = trimPassages(question, passages, libraryAnswer);
  const messages = buildPrompt(question, band, notes);
  if (notes.length === 0 || !fitsContext(messages)) return null;
  const reply = await withDeadline(LOCAL_CEILING_MS, stop, (signal) => complete(messages, signal));
  const noted = passages.filter(({ id }) => notes.some((note) => note.id === id));
  const parts = reply === null ? null : accept(reply, noted, asked);
  return parts && !isCopy(wordingOf(parts), libraryAnswer) ? parts : null;
}

export function sourcesOf({ passages, libraryAnswer }: Question): SourcePassage[] {
  return libraryAnswer === null
    ? []
    : passages.map(({ id, title, text }) => ({ id, title, body: text }));
}

export function wordingOf(parts: readonly GeneratedPart[]): string {
  return parts.map(({ text }) => text).join('\n\n');
}

function accept(
  reply: string,
  passages: SourcePassage[],
  { libraryAnswer }: Question,
): GeneratedPart[] | null {
  const { parts } = checkWording(reply, passages);
  if (!parts || (libraryAnswer !== null && shortfall(wordingOf(parts), libraryAnswer))) return null;
  return parts;
}
