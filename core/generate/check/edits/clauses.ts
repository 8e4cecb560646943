import type { Comparison } from '../comparison';
import { isDenial, isNegation, isTerm, type Token } from '../token';
import { edit, mix, upTo, type Edit } from './edit';
import { subjectAgreement } from './subjects';

/** Each clause of the claim, beside the source's clause that gave it the most terms. */
export function clauseEdits(comparison: Comparison): Edit[] {
  const { claim, source, places, matched, uses, keys, titleKeys, drawnOn, dropped } = comparison;
  return [...new Set(matched.map((at) => claim[at]!.clause))].flatMap((clause) => {
    const terms = matched.filter((at) => claim[at]!.clause === clause);
    const originOf = (at: number): Token => source[places[at]!]!;
    const origins = terms.map((at) => originOf(at).clause);
    const share = (origin: number): number => origins.filter((other) => other === origin).length;
    const main = origins.reduce((best, origin) => (share(origin) >= share(best) ? origin : best));
    const last = terms.findLast((at) => originOf(at).clause === main)!;
    const { sentence } = originOf(last);
    if (
      keysOf(claim, 'sentence', claim[last]!.sentence).join() ===
      keysOf(source, 'sentence', sentence).join()
    )
      return [];

    const [ours, theirs] = [keysOf(claim, 'clause', clause), keysOf(source, 'clause', main)];
    const foreign = terms.filter((at) => !theirs.includes(keys[at]!));
    const missing = [...source.keys()].filter(
      (place) =>
        source[place]!.clause === main &&
        isTerm(source[place]!) &&
        !terms.some((at) => places[at] === place),
    );
    const moved = missing.filter((place) => uses.has(place));
    const openers = [
      openerOf(source, main),
      openerOf(claim, clause),
      openerOf(source, main + 1),
      openerOf(claim, clause + 1),
    ];
    const denies = ours.includes('not');
    const sourceDenies = source.some(
      (token) => origins.includes(token.clause) && isNegation(token),
    );
    const lost = dropped.map((place) => source[place]!);
    const turns = terms.filter(
      (at, n) => origins[n] === origins[n - 1] && places[at]! < places[terms[n - 1]!]!,
    );
    const has = (line: Token[], number: number, tag: string): boolean =>
      line.some((token) => token.clause === number && token.tag === tag);
    const traits = {
      same: ours.join() === theirs.join(),
      opens: mix(...openers.slice(0, 2)),
      then: mix(...openers.slice(2)),
      reason: mix(...openers.map((opener) => /because|\bso|if|then/.exec(opener)?.[0])),
      denies: mix(sourceDenies, denies),
      scope: terms.map((at) => mix(scopeOf(source, places[at]!), scopeOf(claim, at))),
      denials:
        denies !== sourceDenies &&
        mix(
          denies,
          Math.sign(
            claim.filter(isNegation).length -
              drawnOn.filter((place) => isNegation(source[place]!)).length,
          ),
        ),
      newDenial:
        denies &&
        !sourceDenies &&
        mix(
          lost.some(isDenial),
          lost.some((token) => token.clause === main),
        ),
      blend: mix(
        upTo(2, foreign.length),
        upTo(2, missing.length - moved.length),
        upTo(2, moved.length),
      ),
      sentences: upTo(3, new Set(terms.map((at) => originOf(at).sentence)).size),
      foreign: foreign.map((at) =>
        mix(
          claim[at]!.kind,
          titleKeys.has(keys[at]!),
          originOf(at).sentence === sentence,
          missing.some((place) => source[place]!.kind === claim[at]!.kind),
        ),
      ),
      subject: subjectAgreement(comparison, last),
      condition: source
        .filter((token) => token.sentence === sentence && token.tag === 'if')
        .map((token) =>
          mix(
            matched.some((at) => originOf(at).clause === token.clause),
            claim.some(({ tag }) => tag === 'if'),
          ),
        ),
      turned:
        turns.length > 0 &&
        mix([...ours].sort().join() === [...theirs].sort().join(), has(claim, clause, 'be')),
      // Terms may change sides where the voice changes, and only there.
      voice: ['by', 'be', 'than'].map((tag) =>
        mix(tag, has(source, main, tag), has(claim, clause, tag), upTo(2, turns.length)),
      ),
    };
    return [edit('clause', traits)];
  });
}

function keysOf(line: Token[], unit: 'clause' | 'sentence', number: number): string[] {
  return line.flatMap((token) =>
    token[unit] === number && token.kind !== 'pause' ? token.key : [],
  );
}

function openerOf(line: Token[], clause: number): string {
  const at = line.findIndex((token) => token.clause === clause);
  if (at < 0) return 'end';
  const opensSentence = line[at - 1]?.sentence !== line[at]!.sentence;
  return `${opensSentence ? '. ' : ''}${isTerm(line[at]!) ? 'term' : line[at]!.tag}`;
}

/** The kind of word, if any, that denies a term from earlier in its clause. */
function scopeOf(line: Token[], at: number): string | undefined {
  return line
    .slice(0, at)
    .findLast(
      ({ clause, tag }) => clause === line[at]!.clause && ['negation', 'denial'].includes(tag),
    )?.tag;
}
