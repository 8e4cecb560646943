import { shortMeaning, type Entry } from '@chalkpack/core/words/entry';
import { wordKey } from '@chalkpack/core/words/key';
import type { StarredWord } from '@chalkpack/schemas/records/words';
import { commit, put, remove } from './records';
import type { AppState, Thunk } from './store';

const RECENT_LIMIT = 12;
const STILL_TYPING_MS = 20_000;

export function selectStar(state: AppState, word: string): StarredWord | undefined {
  return state.records.starredWords.find((star) => star.word === word);
}

export function starWord(entry: Entry): Thunk {
  return (dispatch, _getState, { services }) => {
    const starredAt = services.now().toISOString();
    const meaning = shortMeaning(entry);
    dispatch(keepStar({ id: services.newId(), word: entry.word, meaning, starredAt }));
  };
}

/** Does nothing when the word already has a star. */
export function keepStar(star: StarredWord): Thunk {
  return (dispatch, getState) => {
    if (!selectStar(getState(), star.word)) dispatch(commit(put('starredWords', star)));
  };
}

export function removeStar({ id }: StarredWord): Thunk {
  return (dispatch) => void dispatch(commit(remove('starredWords', id)));
}

/** Makes a word the latest look-up. A pause at "cat" on the way to "caterpillar" is not kept. */
export function rememberLookUp(word: string): Thunk {
  return (dispatch, getState, { services }) => {
    const recent = getState().records.recentWords;
    const now = services.now();
    const last = recent.at(-1);
    if (last?.word === word) return;
    const wasOnTheWay =
      last &&
      wordKey(word).startsWith(wordKey(last.word)) &&
      now.getTime() - Date.parse(last.lookedUpAt) < STILL_TYPING_MS;
    const kept = recent
      .filter((one) => one.word !== word && !(wasOnTheWay && one === last))
      .slice(1 - RECENT_LIMIT);
    const dropped = recent.filter((one) => !kept.includes(one)).map(({ id }) => id);
    dispatch(
      commit(
        remove('recentWords', dropped),
        put('recentWords', { id: services.newId(), word, lookedUpAt: now.toISOString() }),
      ),
    );
  };
}

export function clearLookUps(): Thunk {
  return (dispatch, getState) => {
    const ids = getState().records.recentWords.map(({ id }) => id);
    dispatch(commit(remove('recentWords', ids)));
  };
}
