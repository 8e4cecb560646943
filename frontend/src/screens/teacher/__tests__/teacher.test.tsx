import { fakeServices, pickedFile, type FakeServices } from '@chalkpack/test/fakes/services';
import { press, renderApp, stored, type } from '@chalkpack/test/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { saveClass } from '../../../state/teacher/classes';
import { addStudents } from '../../../state/teacher/students';

const see = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen();
const pickDay = (label: string, day: number) =>
  act(async () => fireEvent(screen.getByLabelText(label), 'pick', new Date(2027, 0, day)));
const expectStored = (services: FakeServices, records: object) =>
  waitFor(async () => expect(await stored(services)).toMatchObject(records));

/** Opens Teacher Tools on Friday, January 8, with these classes and their students' first names. */
async function openTools(classes: Record<string, string[]> = {}) {
  const services = await renderApp({
    services: { ...fakeServices(), now: () => new Date(2027, 0, 8, 9) },
    settings: { lastTab: 'MoreTab', teacherMode: true },
    prepare({ dispatch }) {
      for (const [name, students] of Object.entries(classes)) {
        const id = randomUUID();
        dispatch(saveClass({ id, name, section: '' }));
        dispatch(
          addStudents(
            id,
            students.map((firstName) => ({ firstName, lastName: 'Ito', studentNo: null })),
          ),
        );
      }
    },
  });
  await press('Teacher Tools');
  return services;
}

test('a class is made, filled one student after another, edited and deleted', async () => {
  const services = await openTools();
  await press('Add a class');
  await press('Save class');
  await see('Give the class a name.');
  await type('Class name', ' Biology ');
  await type('Section (optional)', 'B');
  await press('Save class');

  await press('Add a student');
  for (const firstName of [' Nia ', 'NIA']) {
    await type('First name', firstName);
    await type('Last name', 'Abara');
    await type(/^Student number/, '007');
    await press('Add student');
  }
  await see('Nia Abara already has this number.');
  await press('Done');
  await press('Keep editing');
  await type(/^Student number/, '');
  await press('Add student');
  await press('Add anyway');
  await press('Done');

  await press(/^Abara, NIA/);
  await type('First name', 'Leo');
  await press('Save student');
  await expectStored(services, {
    students: [
      { firstName: 'Nia', studentNo: '007' },
      { firstName: 'Leo', studentNo: null },
    ],
  });
  await press(/^Abara, Leo/);
  await press('Remove from class');
  await press('Remove');

  await press('Delete class');
  await see('Delete Biology · B?');
  await see('This also deletes its 1 student. You cannot undo this.');
  await press('Delete');
  await see('No classes yet');
});

test('an unreadable file changes nothing, and unknown columns can be picked', async () => {
  const services = await openTools({ Biology: [] });
  const offer = (text: string) =>
    (services.pickFile = async () => pickedFile('list.csv', new TextEncoder().encode(text)));
  await press('Take attendance');
  await press('Import a roster');
  offer('');
  await press('Choose a file');
  await see(/^This file is empty/);

  offer('Name;Code\nAbara, Nia;01\nAbara, Nia;02\nCher;03');
  await press('Choose another file');
  await press('Pick the columns');
  await press(/^Student number/);
  await press('Column B: 01');
  await press('Preview');
  expect((await stored(services)).students).toEqual([]);
  await press('Add 1 student');
  await see('1 added, 2 skipped.');
  await press(/^Add anyway/);
  await see('2 added, 1 skipped.');
  await press('Done');
  expect(await screen.findByLabelText('Nia Abara (02): present')).toBeChecked();
});

test('marks survive leaving, and a range of days is exported', async () => {
  const services = await openTools({ Biology: ['Leo', 'Nia'] });
  await press(/^Biology/);
  await press('Attendance history');
  await press('Take attendance');
  await press('Nia Ito: late', 'radio');
  await press('Save attendance');
  await pickDay('Date', 7);
  await press('Leo Ito: absent', 'radio');
  await press('Back');
  await see('1 day is unfinished');

  await pickDay('From', 8);
  await press('Export CSV');
  const csv = Buffer.from(services.outbox.files[0]!.bytes).toString();
  expect(csv).toContain(
    '%,2027-01-08\r\nIto,Leo,,1,0,0,0,100,present\r\nIto,Nia,,0,0,1,0,100,late',
  );

  await pickDay('To', 1);
  await press('Show every day');
  await press('Mark the rest present');
  await see('1 present · 1 absent');
  await press('By student', 'radio');
  await press(/^Ito, Leo/);
  await press(/^Thu, Jan 7/);
  expect(await screen.findByLabelText('Leo Ito: absent')).toBeChecked();
  await press('Clear this day');
  await press('Clear');
  await expectStored(services, { registers: [{ date: '2027-01-08' }] });
});

test('groups leave out today’s absentees, and are saved, shared and deleted', async () => {
  const services = await openTools({ Biology: ['Ada', 'Bo', 'Cy', 'Di', 'Ed'] });
  await press('Take attendance');
  await press('Bo Ito: absent', 'radio');
  await press('Back');
  await press('Groups');
  await press('By number', 'radio');
  await see('Groups need at least 2 students.');
  await press('Decrease number of groups');
  await press(/^Leave out/, 'switch');
  await see('4 students make 2 groups of 2.');
  await press('Shuffle');
  await press('Save');
  await press(/^Jan 8, 2027/);
  await press('Share as text');
  expect(services.outbox.texts[0]!.match(/\w+(?= Ito)/g)!.sort()).toEqual([
    'Ada',
    'Cy',
    'Di',
    'Ed',
  ]);
  await press('Delete these groups');
  await press('Delete');
  await expectStored(services, { groupSets: [] });
});

test('a lesson plan saves itself, and its copy outlives it', async () => {
  const services = await openTools({ Biology: [], Botany: [] });
  await press('Lesson plans');
  await press('Add a lesson plan');
  await type('Title', 'Leaves');
  await press('Add a date');
  await pickDay('Lesson date', 11);
  await type('Objectives', 'Name the parts\n\nDraw one');
  await press('Back');
  await press(/^Leaves/);
  await press('Share as text');
  expect(services.outbox.texts).toEqual([
    'Leaves\n\nMon, Jan 11, 2027\n\nObjectives\n• Name the parts\n• Draw one',
  ]);
  await press('Copy to another class');
  await press('Botany');
  await press('Delete plan');
  await press('Delete');
  await see('No lesson plans yet');
  await expectStored(services, { lessonPlans: [{ title: 'Leaves', date: '2027-01-11' }] });
});
