import { isYoung, soundsMature } from '@chalkpack/core/library/mature';
import { keyOf } from '@chalkpack/core/library/terms';
import { splitTerms } from '@chalkpack/core/library/vocabulary';
import type { SqlValue } from '@chalkpack/core/ports';
import type { Builder } from '../sqlite';
import type { Draft } from './draft';
import { makeCard } from './index/cards';
import { findGlosses } from './index/glosses';
import { makeLexicon } from './index/lexicon';
import { findLinks, type Linkable } from './index/links';
import { read } from './index/reading';
import type { Relations } from './index/relations';
import { vocabularyRows, type Usage } from './index/vocabulary';
import { Tally } from './index/tally';
import { termTraits } from './index/weights';
import { remembering } from './remembering';

// The indexes hold our own terms, not text. Outside text has its own, so that a question that a
// lesson answers costs the same however much else the pack holds.
const INDEX = `fts5 (names, asked, words, content = '', tokenize = "ascii tokenchars '_'")`;
const TABLES = `
  CREATE TABLE sources (source INTEGER PRIMARY KEY, name TEXT, licence TEXT, licenceUrl TEXT, url TEXT);
  CREATE TABLE passages (
    number INTEGER PRIMARY KEY, id TEXT UNIQUE, kind TEXT, subject TEXT, grade TEXT, unit TEXT,
    mature INTEGER, title TEXT, questions TEXT, source INTEGER, body TEXT, card TEXT
  );
  CREATE INDEX passages_by_shelf ON passages (subject, grade, unit, kind, mature);
  CREATE TABLE passage_links (
    origin INTEGER, place INTEGER, target INTEGER, relation TEXT, PRIMARY KEY (origin, place)
  ) WITHOUT ROWID;
  CREATE TABLE vocabulary (
    stem TEXT PRIMARY KEY, term TEXT, word TEXT, sound TEXT, kin TEXT, near TEXT,
    weight REAL, topical REAL, proper REAL, lessons INTEGER, articles INTEGER
  ) WITHOUT ROWID;
  CREATE INDEX vocabulary_by_term ON vocabulary (term);
  CREATE INDEX vocabulary_by_word ON vocabulary (word);
  CREATE INDEX vocabulary_by_sound ON vocabulary (sound) WHERE sound IS NOT NULL;
  CREATE TABLE glosses (language TEXT, english_key TEXT, foreign_key TEXT, number INTEGER, sentence INTEGER);
  CREATE INDEX glosses_by_english ON glosses (english_key);
  CREATE INDEX glosses_by_foreign ON glosses (foreign_key);
  CREATE VIRTUAL TABLE lesson_index USING ${INDEX};
  CREATE VIRTUAL TABLE article_index USING ${INDEX};
`;

type Insert = (table: string, ...values: SqlValue[]) => void;

function writeRows(insert: Insert, drafts: Draft[], relations: Relations): void {
  const lessons = new Map(
    drafts.filter(({ kind }) => kind !== 'article').map((draft) => [draft, read(draft)]),
  );
  const lexicon = makeLexicon([...lessons.values()]);
  const traitsOf = remembering(termTraits([...lessons.values()], lexicon));
  const weightOf = (term: string): number => traitsOf(term).weight;
  const usage: Usage = { words: new Tally(), lessons: new Tally(), articles: new Tally() };
  const sources = new Map<string, number>();
  const linkable: Linkable[] = [];

  for (const [number, draft] of drafts.entries()) {
    const { id, kind, subject, grade, unit, title, questions, source, body } = draft;
    const mature = draft.mature || (!isYoung(grade) && soundsMature(body));
    if (!sources.has(source.name)) {
      sources.set(source.name, number);
      insert('sources', number, source.name, source.licence, source.licenceUrl, source.url);
    }
    const reading = lessons.get(draft) ?? read(draft);
    const card = makeCard(reading, lexicon, weightOf);
    const text = [
      title,
      questions.join('\n'),
      sources.get(source.name)!,
      body,
      JSON.stringify(card),
    ];
    insert('passages', number, id, kind, subject, grade, unit, Number(mature), ...text);

    const opensTopic = kind !== 'article' || id.endsWith('/1');
    const words = reading.sentences.flatMap((sentence) => sentence.words);
    const phrases = [card.names, card.asked].map((column) =>
      column.map(({ terms }) => splitTerms(terms)),
    );
    const bodyTerms = lexicon.sentenceTerms(words);
    insert(
      `${kind === 'article' ? 'article' : 'lesson'}_index (rowid, names, asked, words)`,
      number,
      ...phrases.map((column) =>
        [...column.flat(), ...(opensTopic ? column.map(keyOf) : [])].join(' '),
      ),
      bodyTerms.join(' '),
    );
    usage.words.add([...reading.names.flat(), ...reading.asked.flat(), ...words]);
    usage[kind === 'article' ? 'articles' : 'lessons'].add(
      new Set([...phrases.flat(2), ...bodyTerms]),
    );
    for (const { language, english, foreign, sentence } of findGlosses(reading)) {
      insert('glosses', language, english, foreign, number, sentence);
    }
    if (opensTopic) linkable.push({ number, draft, card });
  }

  for (const { stem, term, word, sound, kin, near } of vocabularyRows(usage, lexicon, relations)) {
    const { weight, topical, proper } = traitsOf(term);
    const counts = [weight, topical, proper, usage.lessons.of(term), usage.articles.of(term)];
    insert('vocabulary', stem, term, word, sound, kin, near, ...counts);
  }
  for (const [place, { number, target, relation }] of findLinks(linkable, weightOf).entries()) {
    insert('passage_links', number, place, target, relation);
  }
}

export function writeLibrary(
  db: Builder,
  drafts: Draft[],
  relations: Relations = { kin: [], near: [] },
): void {
  const statements = new Map<string, ReturnType<Builder['prepare']>>();
  const insert: Insert = (table, ...values) => {
    if (!statements.has(table)) {
      statements.set(
        table,
        db.prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?').join()})`),
      );
    }
    statements.get(table)!.run(values);
  };
  db.exec(TABLES);
  try {
    writeRows(insert, drafts, relations);
  } finally {
    for (const statement of statements.values()) statement.finalize();
  }
  for (const index of ['lesson_index', 'article_index']) {
    db.exec(`INSERT INTO ${index} (${index}) VALUES ('optimize')`);
  }
}
