import { plainText } from '@chalkpack/core/library/passage';
import { termsOf } from '@chalkpack/core/library/terms';
import type { Builder } from '../sqlite';
import type { Draft } from './draft';

export function writeLibrary(db: Builder, drafts: Draft[]): void {
  db.exec(`
    CREATE TABLE sources (source INTEGER PRIMARY KEY, name TEXT UNIQUE, licence TEXT, licenceUrl TEXT);
    CREATE TABLE passages (
      number INTEGER PRIMARY KEY, id TEXT UNIQUE, kind TEXT, subject TEXT, grade TEXT, unit TEXT,
      mature INTEGER, topic TEXT, title TEXT, questions TEXT, source INTEGER, url TEXT, body TEXT
    );
    CREATE INDEX passages_by_shelf ON passages (subject, grade, unit, kind, mature);
    CREATE INDEX passages_by_topic ON passages (topic);
    CREATE VIRTUAL TABLE passage_index USING fts5 (names, asked, words, content = '');
  `);
  const terms = (...texts: string[]): string => termsOf(texts.join(' ')).join(' ');
  drafts.forEach((d, number) => {
    const { name, licence, licenceUrl, url } = d.source;
    db.run('INSERT OR IGNORE INTO sources VALUES (NULL, ?, ?, ?)', [name, licence, licenceUrl]);
    db.run(
      'INSERT INTO passages VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, (SELECT source FROM sources WHERE name = ?), ?, ?)',
      [
        number,
        d.id,
        d.kind,
        d.subject,
        d.grade,
        d.unit,
        d.mature,
        terms(d.title),
        d.title,
        d.questions.join('\n'),
        name,
        url,
        d.body,
      ],
    );
    db.run('INSERT INTO passage_index (rowid, names, asked, words) VALUES (?, ?, ?, ?)', [
      number,
      terms(d.title, ...d.otherNames),
      terms(...d.questions),
      terms(plainText(d.body)),
    ]);
  });
}
