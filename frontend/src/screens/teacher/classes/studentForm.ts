import { fullName, tidy } from '@chalkpack/core/classroom/names';
import type { Roll } from '@chalkpack/core/classroom/roll';
import { student, type StudentDetails } from '@chalkpack/schemas/records/teacher';
import { z } from 'zod';

type StudentFields = Record<keyof StudentDetails, string>;

export function fieldsOf(details: StudentDetails | undefined): StudentFields {
  const { firstName = '', lastName = '', studentNo } = details ?? {};
  return { firstName, lastName, studentNo: studentNo ?? '' };
}

/** The record's own rules, on text tidied as an import tidies it, with no number used twice. */
export function studentForm(classmates: Roll): z.ZodType<StudentDetails, StudentFields> {
  const typed = z.string().transform(tidy);
  return z
    .object({
      firstName: typed.pipe(student.shape.firstName),
      lastName: typed.pipe(student.shape.lastName),
      studentNo: typed.transform((text) => text || null).pipe(student.shape.studentNo),
    })
    .superRefine((details, context) => {
      const holder = classmates.withNumberOf(details);
      if (!holder) return;
      const message = `${fullName(holder)} already has this number.`;
      context.addIssue({ code: 'custom', path: ['studentNo'], message });
    });
}
