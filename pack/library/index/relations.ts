import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Pairs of words, in no order. */
export interface Relations {
  /** From one root: "sculpt" and "sculptor", "Egypt" and "Egyptian". */
  kin: string[][];
  /** Alike in their commonest meanings. */
  near: string[][];
}

const FILES = { n: 'noun', v: 'verb', a: 'adj' };
const DERIVED_FROM = /[+\\] (\d{8}) ([nva]) (\w\w)(\w\w)/g;

/** Reads the ties between single words from WordNet's `dict` folder. */
export function readRelations(folder: string): Relations {
  const synsets = new Map<string, { words: string[]; line: string }>();
  const commonest = new Set<string>();
  for (const [part, name] of Object.entries(FILES)) {
    const read = (kind: string): string => readFileSync(join(folder, `${kind}.${name}`), 'latin1');
    for (const [line, offset, words] of read('data').matchAll(
      /^(\d{8}) \d\d \w \w\w (.*?) \w \d{3} [^|]*/gm,
    )) {
      synsets.set(part + offset, {
        line,
        words: words!
          .toLowerCase()
          .replace(/\(\w+\)/g, '')
          .split(/ \w /),
      });
    }
    for (const [, word, offset] of read('index').matchAll(/^([a-z]+) .*? (\d{8})/gm)) {
      commonest.add(part + offset + word);
    }
  }

  const relations: Relations = { kin: [], near: [] };
  for (const [id, { words, line }] of synsets) {
    const alike = words.filter((word) => commonest.has(id + word));
    if (alike.length > 1) relations.near.push(alike);
    for (const [, offset, part, from, to] of line.matchAll(DERIVED_FROM)) {
      const word = words[parseInt(from!, 16) - 1];
      const other = synsets.get(part! + offset)?.words[parseInt(to!, 16) - 1];
      if (word && other && word !== other && /^[a-z]+$/.test(word + other))
        relations.kin.push([word, other]);
    }
  }
  return relations;
}
