import {
  easiestWay,
  lastNumber,
  moveText,
  numberText,
  play,
  tableOf,
  TARGET,
  type Table,
} from '@chalkpack/core/practice/make24/moves';
import type { Puzzle } from '@chalkpack/core/practice/make24/puzzles';
import type { Operation } from '@chalkpack/schemas/records/practice';
import { useState } from 'react';

interface Held {
  from: number | null;
  op: Operation | null;
}

interface PuzzlePlay extends Held {
  table: Table;
  /** The moves so far. */
  sums: string[];
  message: string;
  tapNumber: (place: number) => void;
  tapOperation: (op: Operation) => void;
  undo: () => void;
  hint: () => void;
}

const NOTHING: Held = { from: null, op: null };
const OPENING = 'Tap a number, a sign, then another number.';

export function usePuzzle({ numbers, operations }: Puzzle, onSolved: () => void): PuzzlePlay {
  const [moves, setMoves] = useState<{ table: Table; sum: string }[]>([]);
  const [{ from, op }, hold] = useState(NOTHING);
  const [message, say] = useState(OPENING);
  const table = moves.at(-1)?.table ?? tableOf(numbers);

  function tapNumber(to: number): void {
    if (from === null || op === null || to === from) return hold({ from: to, op: null });
    const next = play(table, { from, op, to });
    if (!next) return say('Nothing can be divided by 0. Try another sign.');
    const sum = moveText(table, { from, op, to });
    const last = lastNumber(next);
    setMoves([...moves, { table: next, sum }]);
    hold({ from: to, op: null });
    if (last?.equals(TARGET)) onSolved();
    else say(last ? `That makes ${numberText(last)}. Undo and try another way.` : sum);
  }

  return {
    table,
    sums: moves.map(({ sum }) => sum),
    from,
    op,
    message,
    tapNumber,
    tapOperation: (chosen) =>
      from === null ? say('Tap a number first.') : hold({ from, op: chosen }),
    undo() {
      setMoves(moves.slice(0, -1));
      hold(NOTHING);
      say(moves.at(-2)?.sum ?? OPENING);
    },
    hint() {
      const step = easiestWay(table, operations)?.[0];
      say(step ? `Try ${step}` : 'There is no way to 24 from here. Tap Undo.');
    },
  };
}
