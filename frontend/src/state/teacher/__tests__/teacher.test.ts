import { fakeServices } from '@chalkpack/test/fakes/services';
import { randomUUID } from 'node:crypto';
import { openStore } from '../../store';
import { markAttendance, saveAttendance } from '../attendance';
import { deleteClass, makeActive, saveClass } from '../classes';
import { saveGroupSet } from '../groupSets';
import { copyLessonPlan, saveLessonPlan } from '../lessonPlans';
import { addStudents, removeStudent } from '../students';

const [SCIENCE, ART] = [randomUUID(), randomUUID()];
const [MONDAY, TUESDAY] = ['2027-01-04', '2027-01-05'];
const PLAN = {
  id: randomUUID(),
  classId: SCIENCE,
  title: 'Leaves',
  date: null,
  objectives: [],
  activities: [],
  homework: '',
};

const named = (firstName: string) => ({ firstName, lastName: 'Abara', studentNo: null });

async function onTuesday() {
  const services = { ...fakeServices(), now: () => new Date(2027, 0, 5, 9) };
  const { dispatch, getState } = await openStore(services);
  dispatch(saveClass({ id: SCIENCE, name: 'Science', section: 'B' }));
  dispatch(saveClass({ id: ART, name: 'Art', section: '' }));
  dispatch(addStudents(SCIENCE, [named('Nia'), named('Leo')]));
  const records = () => getState().records;
  const [nia, leo] = records().students;
  return { services, dispatch, records, nia: nia!, leo: leo! };
}

test('exactly one class is active, through edits and deletions', async () => {
  const { dispatch, records } = await onTuesday();
  const active = () => records().classes.flatMap(({ name, isActive }) => (isActive ? name : []));
  expect(active()).toEqual(['Science']);
  dispatch(makeActive(ART));
  dispatch(saveClass({ id: ART, name: 'Music', section: '' }));
  dispatch(saveClass({ id: SCIENCE, name: 'Biology', section: '' }));
  expect(active()).toEqual(['Music']);
  dispatch(deleteClass(ART));
  expect(active()).toEqual(['Biology']);
});

test('a tap records one mark, Save records the rest, and saving again overwrites', async () => {
  const { services, dispatch, records, nia, leo } = await onTuesday();
  dispatch(markAttendance(SCIENCE, TUESDAY, { [nia.id]: 'absent' }));
  expect(records().registers).toEqual([
    expect.objectContaining({ marks: { [nia.id]: 'absent' }, isComplete: false }),
  ]);
  await dispatch(saveAttendance(SCIENCE, TUESDAY));
  expect(records().registers).toMatchObject([
    { marks: { [nia.id]: 'absent', [leo.id]: 'present' }, isComplete: true },
  ]);

  dispatch(markAttendance(SCIENCE, TUESDAY, { [nia.id]: 'present' }));
  await dispatch(saveAttendance(SCIENCE, TUESDAY));
  const { registers } = (await openStore(services)).getState().records;
  expect(registers.map(({ marks }) => marks)).toEqual([
    { [nia.id]: 'present', [leo.id]: 'present' },
  ]);
});

test('saving an earlier day does not mark a student who joined after it', async () => {
  const { dispatch, records } = await onTuesday();
  await dispatch(saveAttendance(SCIENCE, MONDAY));
  dispatch(addStudents(SCIENCE, [named('Mei')]));
  await dispatch(saveAttendance(SCIENCE, MONDAY));
  await dispatch(saveAttendance(SCIENCE, TUESDAY));
  expect(records().registers.map(({ marks }) => Object.keys(marks).length)).toEqual([2, 3]);
});

test('a removed student leaves no trace, and no empty day or group', async () => {
  const { dispatch, records, nia, leo } = await onTuesday();
  dispatch(markAttendance(SCIENCE, MONDAY, { [nia.id]: 'late' }));
  await dispatch(saveAttendance(SCIENCE, TUESDAY));
  dispatch(saveGroupSet({ id: randomUUID(), classId: SCIENCE, groups: [[nia.id, leo.id]] }));
  dispatch(removeStudent(nia));
  expect(JSON.stringify(records())).not.toContain(nia.id);
  expect(records()).toMatchObject({
    registers: [{ date: TUESDAY }],
    groupSets: [{ groups: [[leo.id]] }],
  });
  dispatch(removeStudent(leo));
  expect(records()).toMatchObject({ registers: [], groupSets: [] });
});

test('a deleted class takes all its records, and none of another class', async () => {
  const { dispatch, records, nia, leo } = await onTuesday();
  await dispatch(saveAttendance(SCIENCE, TUESDAY));
  dispatch(saveGroupSet({ id: randomUUID(), classId: SCIENCE, groups: [[nia.id, leo.id]] }));
  dispatch(saveLessonPlan(PLAN));
  dispatch(copyLessonPlan(PLAN, ART));
  dispatch(addStudents(ART, [named('Mei')]));
  dispatch(deleteClass(SCIENCE));
  expect(JSON.stringify(records())).not.toContain(SCIENCE);
  expect(records()).toMatchObject({
    students: [{ firstName: 'Mei' }],
    lessonPlans: [{ title: 'Leaves' }],
  });
});
