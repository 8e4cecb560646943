import { createSelector } from '@reduxjs/toolkit';
import type { AppState } from './store';

export const selectSubjects = createSelector(
  (state: AppState) => state.records.subjects,
  (subjects) => [...subjects].sort((a, b) => a.position - b.position),
);
