import { classTitle } from '@chalkpack/core/classroom/names';
import { dayOf } from '@chalkpack/core/text/days';
import type { Student } from '@chalkpack/schemas/records/teacher';
import type { StaticScreenProps } from '@react-navigation/native';
import { useAppSelector, useRecord } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectStudents } from '../../state/teacher/selectors';

export type ClassScreenProps<More = unknown> = StaticScreenProps<{ classId: string } & More>;

export function useClassTitle(classId: string): string | undefined {
  const schoolClass = useRecord('classes', classId);
  return schoolClass && classTitle(schoolClass);
}

export function useStudents(classId: string): readonly Student[] {
  return useAppSelector((state) => selectStudents(state, classId));
}

/** It moves on when the screen comes back to the front, and never in the middle of a register. */
export function useToday(): string {
  return dayOf(useNow(null));
}
