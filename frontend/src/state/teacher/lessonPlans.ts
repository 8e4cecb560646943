import { isBlank } from '@chalkpack/core/classroom/lessonPlans';
import type { LessonPlan } from '@chalkpack/schemas/records/teacher';
import { commit, put, remove } from '../records';
import type { Thunk } from '../store';

/** A plan with nothing in it is not kept. */
export function saveLessonPlan(plan: LessonPlan): Thunk {
  return (dispatch) => {
    dispatch(commit(isBlank(plan) ? remove('lessonPlans', plan.id) : put('lessonPlans', plan)));
  };
}

export function copyLessonPlan(plan: LessonPlan, classId: string): Thunk {
  return (dispatch, _getState, { services }) =>
    dispatch(saveLessonPlan({ ...plan, id: services.newId(), classId }));
}

export function deleteLessonPlan(id: string): Thunk {
  return (dispatch) => void dispatch(commit(remove('lessonPlans', id)));
}
