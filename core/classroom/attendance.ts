import {
  STATUSES,
  type Register,
  type Status,
  type Student,
} from '@chalkpack/schemas/records/teacher';

export type Tally = Record<Status, number>;

/** One student on one date. */
export interface Attendance {
  id: string;
  classId: string;
  date: string;
  studentId: string;
  status: Status;
}

export function registerId(classId: string, date: string): string {
  return `${date}:${classId}`;
}

/** Everyone starts present, but a student who had not joined by then starts with no mark. */
export function statusOn(
  date: string,
  student: Student,
  register: Register | undefined,
): Status | undefined {
  return register?.marks[student.id] ?? (hadJoined(student, date) ? 'present' : undefined);
}

export function hadJoined({ joinedOn }: Student, date: string): boolean {
  return joinedOn === null || joinedOn <= date;
}

export function isAway(status: Status | undefined): boolean {
  return status === 'absent' || status === 'excused';
}

export function attendanceOf(studentId: string, registers: readonly Register[]): Attendance[] {
  return registers.flatMap(({ id, classId, date, marks }) => {
    const status = marks[studentId];
    return status ? [{ id: `${id}:${studentId}`, classId, date, studentId, status }] : [];
  });
}

export function tally(statuses: readonly (Status | undefined)[]): Tally {
  const counts = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const status of statuses) if (status) counts[status]++;
  return counts;
}

export function studentTally(studentId: string, registers: readonly Register[]): Tally {
  return tally(registers.map(({ marks }) => marks[studentId]));
}

/** A mark changes one register, so the others need not be counted again. */
const counted = new WeakMap<Register, Tally>();

export function dayTally(register: Register): Tally {
  let counts = counted.get(register);
  if (!counts) counted.set(register, (counts = tally(Object.values(register.marks))));
  return counts;
}

/** The percentage of marks that are present or late. Only a perfect record rounds to 100. */
export function percentAttended({ present, late, absent, excused }: Tally): number | null {
  const [here, away] = [present + late, absent + excused];
  if (here + away === 0) return null;
  return Math.min(away > 0 ? 99 : 100, Math.round((100 * here) / (here + away)));
}

/** Unfinished days are left out, since they hold little but the absences. */
export function overallPercent(registers: readonly Register[]): number | null {
  const sum = tally([]);
  for (const register of registers) {
    if (!register.isComplete) continue;
    const counts = dayTally(register);
    for (const status of STATUSES) sum[status] += counts[status];
  }
  return percentAttended(sum);
}

/** "26 present · 1 late". */
export function describeTally(counts: Tally): string {
  const parts = STATUSES.filter((status) => counts[status] > 0);
  return parts.map((status) => `${counts[status]} ${status}`).join(' · ') || 'No days recorded';
}
