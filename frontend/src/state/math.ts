import { inputNames, readLines } from '@chalkpack/core/math/programs/source';
import type { CalcProgram, MathSettings, PastCalculation } from '@chalkpack/schemas/records/math';
import { commit, put, remove } from './records';
import type { AppState, Thunk } from './store';

const HISTORY_LENGTH = 30;

const FIRST_SETTINGS: MathSettings = {
  id: 'math',
  angle: 'DEG',
  keypad: 'standard',
  graphAngle: 'RAD',
  graphs: [''],
};

export function selectMathSettings(state: AppState): MathSettings {
  return state.records.mathSettings[0] ?? FIRST_SETTINGS;
}

export function changeMathSettings(changes: Partial<MathSettings>): Thunk {
  return (dispatch, getState) => {
    dispatch(commit(put('mathSettings', { ...selectMathSettings(getState()), ...changes })));
  };
}

/** Adds to the calculator's history. A repeat moves to the top, and the oldest drop off. */
export function recordCalculation(latest: Omit<PastCalculation, 'id'>): Thunk {
  return (dispatch, getState, { services }) => {
    const { calculations } = getState().records;
    const kept = calculations
      .filter(
        ({ expression, digits }) => expression !== latest.expression || digits !== latest.digits,
      )
      .slice(1 - HISTORY_LENGTH);
    const dropped = calculations.filter((past) => !kept.includes(past)).map(({ id }) => id);
    dispatch(
      commit(
        remove('calculations', dropped),
        put('calculations', { ...latest, id: services.newId() }),
      ),
    );
  };
}

export function clearCalculations(): Thunk {
  return (dispatch, getState) => {
    const ids = getState().records.calculations.map(({ id }) => id);
    dispatch(commit(remove('calculations', ids)));
  };
}

export function saveProgram(program: Pick<CalcProgram, 'id' | 'name' | 'body'>): Thunk {
  return (dispatch, _getState, { services }) => {
    const inputs = inputNames(readLines(program.body));
    dispatch(
      commit(put('calcPrograms', { ...program, inputs, updatedAt: services.now().toISOString() })),
    );
  };
}

export function deleteProgram(id: string): Thunk {
  return (dispatch) => {
    dispatch(commit(remove('calcPrograms', id)));
  };
}
