import type { SchoolClass } from '@chalkpack/schemas/records/teacher';
import { commit, put, remove } from '../records';
import type { Thunk } from '../store';

const OWNED_BY_A_CLASS = ['students', 'registers', 'groupSets', 'lessonPlans'] as const;

/** Adds or edits a class. It becomes the active one if no other is. */
export function saveClass(details: Omit<SchoolClass, 'isActive'>): Thunk {
  return (dispatch, getState) => {
    const active = getState().records.classes.find(({ isActive }) => isActive);
    dispatch(commit(put('classes', { ...details, isActive: !active || active.id === details.id })));
  };
}

export function makeActive(classId: string): Thunk {
  return (dispatch, getState) => {
    const { classes } = getState().records;
    dispatch(
      commit(
        put(
          'classes',
          classes.map((one) => ({ ...one, isActive: one.id === classId })),
        ),
      ),
    );
  };
}

/** Deletes all that the class holds too. If it was the active one, another takes over. */
export function deleteClass(classId: string): Thunk {
  return (dispatch, getState) => {
    const { records } = getState();
    const others = records.classes.filter(({ id }) => id !== classId);
    const active = others.find(({ isActive }) => isActive) ?? others[0];
    const contents = OWNED_BY_A_CLASS.map((collection) =>
      remove(
        collection,
        records[collection].flatMap((record) => (record.classId === classId ? record.id : [])),
      ),
    );
    dispatch(
      commit(
        remove('classes', classId),
        put('classes', active ? { ...active, isActive: true } : []),
        ...contents,
      ),
    );
  };
}
