import { hadJoined, registerId } from '@chalkpack/core/classroom/attendance';
import { attendanceCsv, attendanceFileName } from '@chalkpack/core/classroom/attendanceCsv';
import type { Register, SchoolClass, Student } from '@chalkpack/schemas/records/teacher';
import { commit, put, remove } from '../records';
import type { AppState, Thunk } from '../store';
import { selectRegister, selectStudents } from './selectors';

function selectUnmarked(state: AppState, classId: string, date: string): Student[] {
  const register = selectRegister(state, classId, date);
  return selectStudents(state, classId).filter(
    (student) => hadJoined(student, date) && !register?.marks[student.id],
  );
}

/** Records these marks, by student id, over any that the day already has. */
export function markAttendance(classId: string, date: string, changes: Register['marks']): Thunk {
  return (dispatch, getState) => {
    const marks = { ...selectRegister(getState(), classId, date)?.marks, ...changes };
    const isComplete = selectUnmarked(getState(), classId, date).every(({ id }) => id in changes);
    dispatch(
      commit(put('registers', { id: registerId(classId, date), classId, date, marks, isComplete })),
    );
  };
}

/** Records everyone who has no mark as present, and resolves once that is on disk. */
export function saveAttendance(classId: string, date: string): Thunk<Promise<void>> {
  return (dispatch, getState, { saved }) => {
    const rest = selectUnmarked(getState(), classId, date).map(
      ({ id }) => [id, 'present'] as const,
    );
    dispatch(markAttendance(classId, date, Object.fromEntries(rest)));
    return saved();
  };
}

export function clearAttendance(classId: string, date: string): Thunk {
  return (dispatch) => void dispatch(commit(remove('registers', registerId(classId, date))));
}

export function exportAttendance(
  schoolClass: SchoolClass,
  registers: readonly Register[],
): Thunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    services.shareFile({
      name: attendanceFileName(schoolClass, registers),
      mimeType: 'text/csv',
      bytes: new TextEncoder().encode(
        attendanceCsv(selectStudents(getState(), schoolClass.id), registers),
      ),
    });
}
