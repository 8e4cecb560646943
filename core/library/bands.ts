import { GRADE_BANDS, type GradeBand } from '@chalkpack/schemas/school';

/** How many bands `grade` lies above `band`. Negative when it lies below. */
export function bandsAbove(band: GradeBand, grade: GradeBand): number {
  return GRADE_BANDS.indexOf(grade) - GRADE_BANDS.indexOf(band);
}
