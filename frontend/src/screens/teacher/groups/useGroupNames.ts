import { fullName } from '@chalkpack/core/classroom/names';
import { useAppSelector } from '../../../hooks/store';
import { selectRoll } from '../../../state/teacher/selectors';
import { useStudents } from '../hooks';

/** Turns groups of student ids into groups of names. */
export function useGroupNames(classId: string, groups: readonly string[][] = []): string[][] {
  const roll = useAppSelector((state) => selectRoll(state, classId));
  const names = new Map(
    useStudents(classId).map((student) => [student.id, fullName(student) + roll.tiebreak(student)]),
  );
  return groups.map((group) => group.flatMap((id) => names.get(id) ?? []));
}
