import type { Random } from '@chalkpack/core/ports';
import { dayOf } from '@chalkpack/core/text/days';
import { saveAsNotes } from '@chalkpack/frontend/src/state/notes';
import { changeSettings } from '@chalkpack/frontend/src/state/settings';
import type { Thunk } from '@chalkpack/frontend/src/state/store';
import { markAttendance } from '@chalkpack/frontend/src/state/teacher/attendance';
import { saveClass } from '@chalkpack/frontend/src/state/teacher/classes';
import { saveLessonPlan } from '@chalkpack/frontend/src/state/teacher/lessonPlans';
import { selectStudents } from '@chalkpack/frontend/src/state/teacher/selectors';
import { addStudents } from '@chalkpack/frontend/src/state/teacher/students';
import { STATUSES, type Status } from '@chalkpack/schemas/records/teacher';
import { subBusinessDays } from 'date-fns/subBusinessDays';
import { DEMO_CLASS, DEMO_NAMES, DEMO_NOTES, DEMO_PLAN } from './content';

/** Adds whichever parts are not there yet, and changes nothing that the user made. */
export function addDemoData(): Thunk {
  return (dispatch, getState) => {
    const { classes, subjects, notes } = getState().records;
    dispatch(changeSettings({ teacherMode: true }));
    if (!classes.some(({ id }) => id === DEMO_CLASS.id)) dispatch(addDemoClass());
    for (const { subject, ...note } of DEMO_NOTES) {
      const home = subjects.find(({ libraryKey }) => libraryKey === subject);
      if (home && !notes.some(({ title }) => title === note.title)) {
        dispatch(saveAsNotes(home.id, { ...note, source: 'typed' }));
      }
    }
  };
}

function addDemoClass(): Thunk {
  return (dispatch, getState, { services: { now, newId, random } }) => {
    const classId = DEMO_CLASS.id;
    const newcomers = DEMO_NAMES.map((name, index) => {
      const [firstName = '', lastName = ''] = name.split(' ');
      return { firstName, lastName, studentNo: `0${701 + index}` };
    });
    dispatch(saveClass(DEMO_CLASS));
    dispatch(addStudents(classId, newcomers));
    dispatch(saveLessonPlan({ ...DEMO_PLAN, id: newId(), classId, date: dayOf(now()) }));
    const students = selectStudents(getState(), classId);
    for (let daysAgo = 10; daysAgo > 0; daysAgo--) {
      const marks = Object.fromEntries(students.map(({ id }) => [id, mostlyPresent(random)]));
      dispatch(markAttendance(classId, dayOf(subBusinessDays(now(), daysAgo)), marks));
    }
  };
}

function mostlyPresent(random: Random): Status {
  return STATUSES[Math.floor(random() * 30)] ?? 'present';
}
