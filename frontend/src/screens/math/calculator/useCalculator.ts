import {
  ANS,
  calculate,
  keepAsAns,
  type Calculation,
} from '@chalkpack/core/math/calculator/calculate';
import {
  backspace,
  entryOf,
  insert,
  missingBrackets,
  startAfterAnswer,
  type Entry,
} from '@chalkpack/core/math/calculator/entry';
import { digitsExpr } from '@chalkpack/core/math/literal';
import type { PastCalculation } from '@chalkpack/schemas/records/math';
import { useMemo, useState, type SetStateAction } from 'react';
import type { TextInputProps } from 'react-native';
import { useAppDispatch, useAppSelector, useRecords } from '../../../hooks/store';
import { changeMathSettings, recordCalculation, selectMathSettings } from '../../../state/math';
import { useKeyedField } from '../typing';

export interface Calculator {
  inputProps: TextInputProps;
  /** Follows every key. Null while nothing is typed. */
  result: Calculation | null;
  /** = was the last key. */
  finished: boolean;
  press: (key: string) => void;
  erase: () => void;
  clear: () => void;
  finish: () => void;
  recall: (past: PastCalculation) => void;
}

export function useCalculator(): Calculator {
  const dispatch = useAppDispatch();
  const { angle } = useAppSelector(selectMathSettings);
  const last = useRecords('calculations').at(-1);
  const [ans, setAns] = useState(last ? digitsExpr(last.digits) : null);
  const [finished, setFinished] = useState(false);
  const { entry, setEntry, inputProps } = useKeyedField('');
  const expression = entry.text + missingBrackets(entry.text);
  const result = useMemo(
    () => (expression.trim() === '' ? null : calculate(expression, angle, ans)),
    [expression, angle, ans],
  );
  const answer = finished && result?.kind === 'value' ? result : null;

  /** Ans changes only now, so the result on show stays true to the expression above it. */
  function moveOn(): void {
    if (answer) setAns(keepAsAns(answer.expr, angle));
    setFinished(false);
  }

  function edit(next: SetStateAction<Entry>): void {
    moveOn();
    setEntry(next);
  }

  function finish(): void {
    setFinished(true);
    const mistake = result?.kind === 'refused' && result.span;
    setEntry(mistake ? { text: expression, selection: mistake } : entryOf(expression));
    if (result?.kind === 'value')
      dispatch(recordCalculation({ expression, angle, digits: result.digits }));
  }

  function recall(past: PastCalculation): void {
    // The Ans of that time is gone, so its result comes back instead.
    const usedAns = past.expression.toLowerCase().includes(ANS.toLowerCase());
    edit(entryOf(usedAns ? past.digits : past.expression));
    dispatch(changeMathSettings({ angle: past.angle }));
  }

  return {
    inputProps: {
      ...inputProps,
      onSubmitEditing: finish,
      onChangeText: (text) => {
        moveOn();
        inputProps.onChangeText?.(text);
      },
    },
    result,
    finished,
    press: (key) =>
      edit((latest) =>
        answer && latest.text === entry.text ? startAfterAnswer(key) : insert(latest, key),
      ),
    erase: () => edit(backspace),
    clear: () => edit(entryOf('')),
    finish,
    recall,
  };
}
