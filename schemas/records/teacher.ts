import { z } from 'zod';
import { requiredText, textUpTo } from '../text';
import { calendarDate, id, instant } from './fields';

export const CLASS_NAME_LIMIT = 40;
export const SECTION_LIMIT = 10;
export const STUDENT_NAME_LIMIT = 100;
export const STUDENT_NO_LIMIT = 60;

export const schoolClass = z.object({
  id,
  name: requiredText(CLASS_NAME_LIMIT, 'Give the class a name.'),
  section: z.string().trim().pipe(textUpTo(SECTION_LIMIT)),
  isActive: z.boolean(),
});
export type SchoolClass = z.infer<typeof schoolClass>;

export const student = z.object({
  id,
  classId: id,
  firstName: requiredText(STUDENT_NAME_LIMIT, 'Type the first name.'),
  lastName: requiredText(STUDENT_NAME_LIMIT, 'Type the last name.'),
  studentNo: textUpTo(STUDENT_NO_LIMIT).nullable(),
  /** Null for a student who was in the class before its first register. */
  joinedOn: calendarDate.nullable(),
});
export type Student = z.infer<typeof student>;
export type StudentDetails = Pick<Student, 'firstName' | 'lastName' | 'studentNo'>;

export const STATUSES = ['present', 'absent', 'late', 'excused'] as const;
export type Status = (typeof STATUSES)[number];

/** One class's attendance on one date. */
const register = z.object({
  /** Made of the class and the date, so that a day cannot be recorded twice. */
  id: z.string(),
  classId: id,
  date: calendarDate,
  /** By student id. */
  marks: z.record(z.string(), z.enum(STATUSES)),
  /** False while it holds only the marks that were tapped. */
  isComplete: z.boolean(),
});
export type Register = z.infer<typeof register>;

const groupSet = z.object({ id, classId: id, createdAt: instant, groups: z.array(z.array(id)) });
export type GroupSet = z.infer<typeof groupSet>;

const lessonPlan = z.object({
  id,
  classId: id,
  title: z.string(),
  date: calendarDate.nullable(),
  objectives: z.array(z.string()),
  activities: z.array(z.string()),
  homework: z.string(),
});
export type LessonPlan = z.infer<typeof lessonPlan>;

export const teacherCollections = {
  classes: schoolClass,
  students: student,
  registers: register,
  groupSets: groupSet,
  lessonPlans: lessonPlan,
};
