import type { StudentDetails } from '@chalkpack/schemas/records/teacher';
import { fullName } from './names';

/** The names and numbers that a class already holds. */
export class Roll {
  private readonly byNumber = new Map<string, StudentDetails>();
  private readonly nameCounts = new Map<string, number>();

  constructor(students: readonly StudentDetails[]) {
    for (const student of students) this.add(student);
  }

  add(student: StudentDetails): void {
    if (student.studentNo) this.byNumber.set(student.studentNo, student);
    const key = nameKey(student);
    this.nameCounts.set(key, (this.nameCounts.get(key) ?? 0) + 1);
  }

  withNumberOf({ studentNo }: StudentDetails): StudentDetails | undefined {
    return studentNo ? this.byNumber.get(studentNo) : undefined;
  }

  hasNameOf(student: StudentDetails): boolean {
    return this.nameCounts.has(nameKey(student));
  }

  /** " (1042)" for a student on the roll whom the name alone does not identify, and otherwise "". */
  tiebreak(student: StudentDetails): string {
    const isShared = (this.nameCounts.get(nameKey(student)) ?? 0) > 1;
    return isShared && student.studentNo ? ` (${student.studentNo})` : '';
  }
}

/** Accents count, unlike in `fold`: Lê and Lệ are different children. */
function nameKey(student: StudentDetails): string {
  return fullName(student).replace(/[‘’ʼ]/g, "'").toUpperCase();
}
