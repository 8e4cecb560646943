import type { AppPage } from '../app';
import { chooseRoster, fillNewClass, SEVEN_ROWS } from '../steps/teacher';
import type { Walk } from './walk';

export async function walkTeacher(app: AppPage, walk: Walk) {
  await fillNewClass(app);
  await walk.see('ClassForm', 'New class');
  await app.tap('Save class');
  await chooseRoster(app, `${SEVEN_ROWS}\nAda,Eze`);
  await app.tap('Pick the columns');
  await app.expectAccessible('the column picker');
  await app.tap('Preview', 'Add 7 students');
  await walk.see('RosterImport', 'Import a roster');
  await app.tap('Done', 'Add a student');
  await walk.see('StudentForm', 'Add students');
  await app.tap('Done');
  await walk.see('ClassDetail', 'Science 7 · B');

  await app.tap('Take attendance');
  await app.choose('Bo Chen: absent');
  await walk.see('Attendance');
  await app.tap('Save attendance', 'Back', 'Attendance history');
  await walk.see('AttendanceHistory', /history/i);
  await app.tap('Back', 'Make groups', 'Shuffle');
  await walk.see('Groups');
  await app.tap('Save', /1 group of 4/);
  await walk.see('SavedGroups', 'Saved groups');

  await app.tap('Back', 'Back', 'Lesson plans', 'Add a lesson plan');
  await app.field('Title').fill('Leaves');
  await walk.see('LessonPlan', 'Lesson plan');
  await app.tap('Done');
  await walk.see('LessonPlans', 'Lesson plans');
  await app.tap('Back', 'Back');
  await walk.see('TeacherHome', 'Teacher Tools');
}
