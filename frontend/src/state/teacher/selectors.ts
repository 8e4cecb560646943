import { overallPercent, registerId } from '@chalkpack/core/classroom/attendance';
import { byLastName } from '@chalkpack/core/classroom/names';
import { Roll } from '@chalkpack/core/classroom/roll';
import type { Register } from '@chalkpack/schemas/records/teacher';
import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from '../store';

/** Makes a selector of one class's share of a collection. */
function ofClass<Item extends { classId: string }>(
  selectAll: (state: AppState) => readonly Item[],
  arrange: (items: Item[]) => Item[] = (items) => items,
): (state: AppState, classId: string) => readonly Item[] {
  return createSelector(
    [selectAll, (_state: AppState, classId: string) => classId],
    (all, classId) => arrange(all.filter((item) => item.classId === classId)),
  );
}

export const selectStudents = ofClass((state) => state.records.students, byLastName);

export const selectRoll = createSelector([selectStudents], (students) => new Roll(students));

/** Oldest first. */
export const selectRegisters = ofClass(
  (state) => state.records.registers,
  (registers) => registers.sort((a, b) => (a.date < b.date ? -1 : 1)),
);

/** Newest first. */
export const selectGroupSets = ofClass(
  (state) => state.records.groupSets,
  (sets) => sets.reverse(),
);

export const selectLessonPlans = ofClass((state) => state.records.lessonPlans);

export function selectRegister(
  state: AppState,
  classId: string,
  date: string,
): Register | undefined {
  const id = registerId(classId, date);
  return state.records.registers.findLast((register) => register.id === id);
}

export const selectOverallPercent = createSelector(
  [(state: AppState) => state.records.registers],
  overallPercent,
);
