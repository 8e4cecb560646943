import { COLLECTION_NAMES, type RecordOf } from '@chalkpack/schemas/records/collections';
import { subject as subjectSchema, type Subject } from '@chalkpack/schemas/records/notes';
import { createSelector } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { notesWhere, removalOf } from './notes';
import { commit, put, remove } from './records';
import type { AppState, Thunk } from './store';

const RECOVERED = 'Recovered notes';

export const selectSubjects = createSelector(
  (state: AppState) => state.records.subjects,
  (subjects) => [...subjects].sort((a, b) => a.position - b.position),
);

/** By subject id. A subject with no notes is left out. */
export const selectNoteCounts = createSelector(
  (state: AppState) => state.records.notes,
  (notes) => {
    const counts = new Map<string, number>();
    for (const { subjectId } of notes) counts.set(subjectId, (counts.get(subjectId) ?? 0) + 1);
    return counts;
  },
);

function named(subjects: readonly Subject[], name: string): Subject | undefined {
  const plain = (text: string): string => text.normalize().toLowerCase();
  return subjects.find((subject) => plain(subject.name) === plain(name));
}

/** The rules for a subject's name. `ownId` is the subject that is being renamed. */
export function subjectName(subjects: readonly Subject[], ownId?: string): z.ZodString {
  const others = subjects.filter(({ id }) => id !== ownId);
  return subjectSchema.shape.name.refine(
    (name) => !named(others, name),
    'You already have a subject with that name.',
  );
}

/** Adding a name that is already there gives that subject. */
export function addSubject(name: string): Thunk<Subject> {
  return (dispatch, getState, { services }) => {
    const subjects = selectSubjects(getState());
    const subject = named(subjects, name.trim()) ?? {
      id: services.newId(),
      name: name.trim(),
      position: (subjects.at(-1)?.position ?? -1) + 1,
      createdAt: services.now().toISOString(),
      libraryKey: null,
    };
    dispatch(commit(put('subjects', subject)));
    return subject;
  };
}

export function renameSubject(subject: Subject, newName: string): Thunk {
  return (dispatch, getState) => {
    const name = subjectName(getState().records.subjects, subject.id).parse(newName);
    dispatch(commit(put('subjects', { ...subject, name })));
  };
}

/** `from` and `to` are places in the list as it is shown. */
export function moveSubject(from: number, to: number): Thunk {
  return (dispatch, getState) => {
    const order = [...selectSubjects(getState())];
    order.splice(to, 0, ...order.splice(from, 1));
    const placed = order.map((subject, position) => ({ ...subject, position }));
    dispatch(commit(put('subjects', placed)));
  };
}

/** Its notes go with it. Every other record that points at it stays, with no subject. */
export function deleteSubject(id: string): Thunk {
  return (dispatch, getState) => {
    const { records } = getState();
    const unlinked = COLLECTION_NAMES.filter((name) => name !== 'notes').map((name) => {
      const all: readonly RecordOf<typeof name>[] = records[name];
      const linked = all.filter((record) => 'subjectId' in record && record.subjectId === id);
      const freed = linked.map((record) => ({ ...record, subjectId: null }));
      return put(name, freed);
    });
    const notes = notesWhere(records, ({ subjectId }) => subjectId === id);
    dispatch(commit(remove('subjects', id), ...removalOf(notes), ...unlinked));
  };
}

/** Notes whose subject could not be read would be in no list, so they are given one. */
export function adoptStrayNotes(): Thunk {
  return (dispatch, getState) => {
    const { subjects, notes } = getState().records;
    const known = new Set(subjects.map(({ id }) => id));
    const strays = notes.filter(({ subjectId }) => !known.has(subjectId));
    if (strays.length === 0) return;
    const subjectId = dispatch(addSubject(RECOVERED)).id;
    const adopted = strays.map((note) => ({ ...note, subjectId }));
    dispatch(commit(put('notes', adopted)));
  };
}
