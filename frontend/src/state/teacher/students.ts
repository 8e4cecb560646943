import { dayOf } from '@chalkpack/core/text/days';
import type { Student, StudentDetails } from '@chalkpack/schemas/records/teacher';
import { commit, put, remove } from '../records';
import type { Thunk } from '../store';
import { selectGroupSets, selectRegisters } from './selectors';

export function addStudents(classId: string, newcomers: readonly StudentDetails[]): Thunk {
  return (dispatch, getState, { services }) => {
    // The first students get no date, so that the days before the app can be filled in.
    const joinedOn = selectRegisters(getState(), classId).length > 0 ? dayOf(services.now()) : null;
    const students = newcomers.map((details) => ({
      ...details,
      id: services.newId(),
      classId,
      joinedOn,
    }));
    dispatch(commit(put('students', students)));
  };
}

export function editStudent(student: Student, details: StudentDetails): Thunk {
  return (dispatch) => void dispatch(commit(put('students', { ...student, ...details })));
}

/** Takes the student out of registers and saved groups too, and drops any that this empties. */
export function removeStudent({ id, classId }: Student): Thunk {
  return (dispatch, getState) => {
    const registers = selectRegisters(getState(), classId)
      .filter(({ marks }) => id in marks)
      .map((register) => ({
        ...register,
        marks: Object.fromEntries(
          Object.entries(register.marks).filter(([marked]) => marked !== id),
        ),
      }));
    const sets = selectGroupSets(getState(), classId).map((set) => ({
      ...set,
      groups: set.groups
        .map((group) => group.filter((member) => member !== id))
        .filter((group) => group.length > 0),
    }));
    const emptyRegisters = registers.filter(({ marks }) => Object.keys(marks).length === 0);
    const emptySets = sets.filter(({ groups }) => groups.length === 0);
    dispatch(
      commit(
        remove('students', id),
        put('registers', registers),
        put('groupSets', sets),
        remove(
          'registers',
          emptyRegisters.map((register) => register.id),
        ),
        remove(
          'groupSets',
          emptySets.map((set) => set.id),
        ),
      ),
    );
  };
}
