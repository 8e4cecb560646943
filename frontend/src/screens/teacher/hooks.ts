import { dayOf } from '@chalkpack/core/classroom/days';
import { classTitle } from '@chalkpack/core/classroom/names';
import type { Student } from '@chalkpack/schemas/records/teacher';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppSelector, useRecord } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { selectStudents } from '../../state/teacher/selectors';

export type ClassScreenProps<More = unknown> = StaticScreenProps<{ classId: string } & More>;

export function useClassTitle(classId: string): string | undefined {
  const schoolClass = useRecord('classes', classId);
  return schoolClass && classTitle(schoolClass);
}

export function useStudents(classId: string): readonly Student[] {
  return useAppSelector((state) => selectStudents(state, classId));
}

/** It moves on when the app comes back to the front, and never in the middle of a register. */
export function useToday(): string {
  const services = useServices();
  const [today, setToday] = useState(() => dayOf(services.now()));
  useEffect(() => {
    const watch = AppState.addEventListener('change', () => setToday(dayOf(services.now())));
    return () => watch.remove();
  }, [services]);
  return today;
}
