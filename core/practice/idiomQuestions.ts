import type { ChoiceQuestion } from '@chalkpack/schemas/records/practice';
import type { GradeBand } from '@chalkpack/schemas/school';
import type { Random, SqlReader } from '../ports';
import { shuffled } from '../random';
import { drawIdioms } from '../words/draw';
import type { Idiom } from '../words/idioms';
import { echoes } from './quiz/clue';
import { choiceCount } from './quiz/questions';

const IDIOMS_PER_ROUND = 8;
/** The youngest get the shortest of this many. */
const WIDE_DRAW = 60;

/** Doings stand beside doings and things beside things, so that grammar gives nothing away. */
function formOf({ meaning }: Idiom): number {
  return [/^To /, /^(An?|The|Some\w+) /].findIndex((form) => form.test(meaning));
}

/** Up to grade 8, each idiom comes in a sentence, from which its meaning can be worked out. */
export async function dealIdioms(
  db: SqlReader,
  random: Random,
  band: GradeBand,
): Promise<ChoiceQuestion[]> {
  const size = choiceCount(band);
  const needed = IDIOMS_PER_ROUND * size;
  const drawn = await drawIdioms(db, random, band === 'K-2' || band === '3-5' ? WIDE_DRAW : needed);
  drawn.sort((a, b) => (a.phrase + a.meaning).length - (b.phrase + b.meaning).length);
  const idioms = shuffled(random, drawn.slice(0, needed)).sort((a, b) => formOf(a) - formOf(b));
  const hands = Array.from({ length: Math.floor(idioms.length / size) }, (_, index) =>
    idioms.slice(index * size, (index + 1) * size),
  );
  return shuffled(random, hands).map((hand) => {
    const { phrase, meaning, example } =
      hand.find((idiom) => !echoes(idiom.phrase, idiom.meaning)) ?? hand[0]!;
    return {
      kind: 'choice',
      task: 'What does it mean?',
      prompt: phrase,
      example: band === '9-12' || band === 'college' ? null : example,
      choices: shuffled(random, hand).map((idiom) => idiom.meaning),
      answer: meaning,
      passageId: null,
    };
  });
}
