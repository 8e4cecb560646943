import {
  markTurn,
  nextTurn,
  scoreOf,
  startRound,
  type Round,
} from '@chalkpack/core/practice/round';
import type { SqlReader } from '@chalkpack/core/ports';
import { explain, Refusal } from '@chalkpack/core/refusal';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { useAppDispatch, useSetting } from '../../hooks/store';
import { usePack } from '../../hooks/usePack';
import { useServices } from '../../hooks/useServices';
import { logAnswer } from '../../state/practice/scores';
import type { AppState } from '../../state/store';
import { ACTIVITIES, type ActivityId } from '../../tools/registry';

interface RoundPlay {
  /** Null while the cards are being dealt. */
  round: Round<unknown> | null;
  /** Why they could not be dealt. */
  problem: string | null;
  answer: (right: boolean) => void;
  next: () => void;
}

/** Deals one round. Each answer is saved as it is given, so leaving early loses nothing. */
export function useRound(id: ActivityId, options: unknown): RoundPlay {
  const activity = ACTIVITIES[id];
  const services = useServices();
  const store = useStore<AppState>();
  const dispatch = useAppDispatch();
  const band = useSetting('gradeBand');
  const { db } = usePack();
  const [round, setRound] = useState<Round<unknown> | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  function pack(): SqlReader {
    if (!db) throw new Refusal('This game needs the knowledge pack.');
    return db;
  }
  const deal = useLatestCallback(async () => {
    const state = store.getState();
    const dealer = { state, band, pack, random: services.random, now: services.now() };
    return startRound(
      await activity.deal(dealer, options),
      activity.openingStreak?.(state, options),
    );
  });
  useEffect(() => {
    deal().then(setRound, (error: unknown) => setProblem(explain(error)));
  }, [deal]);

  function answer(right: boolean): void {
    const turn = round?.turns[round.at];
    if (!round || turn?.right !== null) return;
    const marked = markTurn(round, right, activity.repeatsMisses);
    dispatch(logAnswer(id, right));
    if (activity.keep)
      dispatch(activity.keep({ ...turn, right, score: scoreOf(marked).correct }, options));
    setRound(right && activity.drill ? nextTurn(marked) : marked);
  }

  // Two taps on one Next must not pass over a card.
  const next = (): void =>
    setRound((latest) => (latest && latest.at === round?.at ? nextTurn(latest) : latest));

  return { round, problem, answer, next };
}
