import type { QuestionKind } from './questionKind';

/** A name or a question: its terms in order, with spaces between, and their total weight. */
export interface Phrase {
  terms: string;
  weight: number;
}

/** A passage as ranking reads it. The builder makes it, so that a phone stems no passages. */
export interface Card {
  /** The title, the other names and the term in bold. */
  names: Phrase[];
  asked: (Phrase & { kind: QuestionKind })[];
  /** The terms of each sentence, without small words, followed by a `cueFor` each kind it could answer. */
  sentences: string[];
  /** Terms that some sentence explains, as in "… is called the numerator". */
  explains: string;
  /** Terms that open a clause, which then says what they do. */
  subjects: string;
  /** The `keyOf` each whole thing that it names or explains. */
  defines: string;
  /** Its title has a qualifier, so something else goes by the same name. */
  hasNamesake?: true;
  /** Those of its names' terms that end in "-ing", since "rounding" is not "a round". */
  gerunds: string;
  /** The terms of the unit's name, and of a qualifier as in "Mole (animal)". */
  context: string;
}

export function cueFor(kind: QuestionKind): string {
  return `#${kind}`;
}

/** What a sentence must hold to answer a question of each kind. */
export const CUES: Partial<Record<QuestionKind, RegExp>> = {
  when: /\b(?:1\d{3}|20\d\d)s?\b|\d (?:BCE?|CE|AD)\b|\b(?:years ago|centur(?:y|ies)|in \d{3}|January|February|March|April|May|June|July|August|September|October|November|December)\b/,
  amount:
    /\d|\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|twenty|thirty|forty|fifty|sixty|hundred|thousand|million|billion|trillion)s?\b/i,
  who: /\b[A-Z][a-z]+ [A-Z]|\bby (?:the )?[A-Z]|[a-z,] [A-Z][a-z]+ (?:\w+ed|wrote|was|led|made)\b/,
  where:
    /\b(?:in|near|from|between|across|at|of) (?:the )?(?:\w+ern )?[A-Z]|\b(?:lives?|found|lies?|grows?|place|happens?|occurs?) (?:in|on|near|at)\b/,
  why: /\b(?:because|so|since|cause[sd]?|reasons?|why|due to|helps?|keeps?|protects?|lets?|to (?:stay|keep|get|find|protest|escape))\b/i,
  method: /[=×÷]|^To \w+|\b(?:multiply|divide|add|subtract|formula)\b/i,
  name: /\b(?:called|known as|named)\b/,
};
