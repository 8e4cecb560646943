import { GRADE_BANDS } from '@chalkpack/schemas/school';
import { fakeLibrary } from '@chalkpack/test/fakes/library';
import { seededRandom } from '@chalkpack/test/fakes/random';
import { getPassage } from '../../library/passage';
import { dealIdioms } from '../idiomQuestions';
import { echoes } from '../quiz/clue';
import { dealQuiz } from '../quiz/questions';
import { dealRiddles, hasHint, spelled, withHint } from '../wordGuess';

const lessonFile = (subject, unit, bodies) =>
  `---\nsubject: ${subject}\ngrade: college\nunit: ${unit}\n---\n` +
  bodies
    .map(
      (body, index) =>
        `\n## Topic ${index}\n\nQ: What is it?\nQ: How so?\n${body.startsWith('Mature') ? '' : '\n'}${body}\n`,
    )
    .join('');

const ARTS = lessonFile('arts', 'Terms', [
  'A **fresco** is a picture painted on wet plaster. It is one kind of mural.',
  'A **mural** is any large artwork that covers a wall.',
  'A **viola** is a bowed instrument with four strings.',
  'A **cello** is a large instrument held between the knees.',
  'An **overture** is the music that opens an opera.',
  'A **pirouette** is a full spin on one foot.',
  'A **kiln** is a very hot oven for baking clay.',
  'A **watercolor** is a sketch made with pigment and water.',
  'Mature: yes\n\nA **nude** is a study of the unclothed human figure.',
  'A **craft** is any skilled work done by hand.',
  ...['Weaving', 'Pottery', 'Carving'].map((name) => `${name} is a craft.`),
]);

const SPANISH = lessonFile('languages', 'College Spanish', [
  'Goodbye is "adiós". Bye is "chao".',
  'Red is "rojo". The plural is "rojos".',
  'Hotel is "hotel". Today is "hoy".',
  'Slow is "lento".',
  'Never is "nunca".',
]);

const db = fakeLibrary([ARTS, SPANISH]);

async function quizzes(subject, band = 'college') {
  const dealt = Array.from({ length: 12 }, (_, seed) =>
    dealQuiz(db, seededRandom(seed), { subject, band }),
  );
  return (await Promise.all(dealt)).flat();
}

const rivalsOf = (questions, right) =>
  questions.filter(({ answer }) => answer === right).flatMap(({ choices }) => choices);

describe('Library Quiz', () => {
  test('the right choice completes the first sentence of the lesson that it opens', async () => {
    const questions = await quizzes('arts');
    expect(questions.length).toBeGreaterThan(50);
    for (const { prompt, answer, choices, passageId } of questions) {
      const { text } = await getPassage(db, passageId, 'college');
      expect(choices.filter((choice) => text.startsWith(prompt.replace(/_+/, choice)))).toEqual([
        answer,
      ]);
      expect(new Set(choices).size).toBe(4);
    }
  });

  test.each([
    ['its lesson names', 'A fresco', 'A mural'],
    ['names it in its own lesson', 'A mural', 'A fresco'],
    ['is described in the same words', 'A viola', 'A cello'],
    ['is a broad one', 'A fresco', 'A craft'],
  ])('an answer never stands beside a term that %s', async (_why, answer, term) => {
    const rivals = rivalsOf(await quizzes('arts'), answer);
    expect(rivals).toContain('A kiln');
    expect(rivals).not.toContain(term);
  });

  test('a clue that echoes its answer is not asked, and a mature lesson is not used at all', async () => {
    const questions = await quizzes('arts');
    expect(rivalsOf(questions, 'A watercolor')).toEqual([]);
    expect(questions.flatMap(({ choices }) => choices)).not.toContain('A nude');
  });

  test.each([
    ['Erosion', 'how wind erodes rock', true],
    ['A rainforest', 'a wet forest', true],
    ['hallo', 'Hello', true],
    ['The Moon', 'the rock that circles Earth', false],
  ])('%s shows in "%s": %s', (answer, text, shows) => expect(echoes(answer, text)).toBe(shows));

  test('language lessons ask for translations, never beside a word of the same lesson', async () => {
    const questions = await quizzes('languages');
    expect(questions).toContainEqual(
      expect.objectContaining({ task: 'Say it in Spanish', prompt: 'Bye', answer: 'chao' }),
    );
    expect(rivalsOf(questions, 'chao')).not.toContain('adiós');
    expect([...rivalsOf(questions, 'rojos'), ...rivalsOf(questions, 'hotel')]).toEqual([]);
  });

  test('never reaches above the student’s band', async () => {
    expect(await quizzes('arts', '9-12')).toEqual([]);
  });
});

test.each(GRADE_BANDS)(
  'Word Guess for %s: hints give half of a word that its tiles can spell',
  async (band) => {
    const riddles = await dealRiddles(db, seededRandom(3), band);
    expect(riddles).toHaveLength(6);
    for (const riddle of riddles) {
      const { word, tiles } = riddle;
      expect(tiles.join('')).not.toContain(word);
      let spelling = { laid: [tiles.findIndex((tile) => tile !== word[0])], given: 0 };
      while (hasHint(riddle, spelling)) spelling = withHint(riddle, spelling);
      expect(spelled(riddle, spelling)).toBe(word.slice(0, Math.ceil(word.length / 2)));
      while (spelling.given < word.length) spelling = withHint(riddle, spelling);
      expect(spelled(riddle, spelling)).toBe(word);
    }
  },
);

test.each([
  ['K-2', 3, expect.any(String)],
  ['college', 4, null],
])('Idiom Match for %s offers %i meanings, one of them right', async (band, count, example) => {
  const questions = await dealIdioms(db, seededRandom(4), band);
  expect(questions).toHaveLength(8);
  expect(new Set(questions.flatMap(({ choices }) => choices)).size).toBe(questions.length * count);
  for (const question of questions) {
    expect(question).toMatchObject({ example, choices: expect.arrayContaining([question.answer]) });
  }
});
