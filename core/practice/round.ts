export interface Turn<Item> {
  item: Item;
  /** The item was missed earlier in this round. */
  secondTry: boolean;
  /** Null until it is answered. */
  right: boolean | null;
}

/** How a turn went. */
export interface Mark {
  right: boolean;
  secondTry: boolean;
}

export interface Round<Item> {
  turns: readonly Turn<Item>[];
  /** The turn on show. Past the last one, the round is over. */
  at: number;
  streak: number;
  bestStreak: number;
}

/** How many other cards come between a miss and its second try. */
const CARDS_BETWEEN = 2;

export function startRound<Item>(items: readonly Item[], streak = 0): Round<Item> {
  const turns = items.map((item) => ({ item, secondTry: false, right: null }));
  return { turns, at: 0, streak, bestStreak: 0 };
}

/** Marks the turn on show. With `repeatMiss`, a first miss is dealt once more, a few cards on. */
export function markTurn<Item>(
  round: Round<Item>,
  right: boolean,
  repeatMiss = false,
): Round<Item> {
  const turn = round.turns[round.at];
  if (turn?.right !== null) return round;
  const turns = [...round.turns];
  turns[round.at] = { ...turn, right };
  if (repeatMiss && !right && !turn.secondTry) {
    turns.splice(round.at + 1 + CARDS_BETWEEN, 0, { ...turn, secondTry: true });
  }
  const streak = right ? round.streak + 1 : 0;
  return { ...round, turns, streak, bestStreak: Math.max(round.bestStreak, streak) };
}

export function nextTurn<Item>(round: Round<Item>): Round<Item> {
  return { ...round, at: round.at + 1 };
}

/** A turn that was passed over counts neither way. */
export function scoreOf({ turns }: Round<unknown>): { attempts: number; correct: number } {
  return {
    attempts: turns.filter(({ right }) => right !== null).length,
    correct: turns.filter(({ right }) => right).length,
  };
}
