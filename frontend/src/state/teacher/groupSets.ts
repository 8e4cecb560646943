import type { GroupSet } from '@chalkpack/schemas/records/teacher';
import { commit, put, remove } from '../records';
import type { Thunk } from '../store';

/** A shuffle has its id from the start, so saving it twice keeps one set. */
export type Shuffle = Omit<GroupSet, 'createdAt'>;

export function saveGroupSet(shuffle: Shuffle): Thunk {
  return (dispatch, _getState, { services }) => {
    dispatch(commit(put('groupSets', { ...shuffle, createdAt: services.now().toISOString() })));
  };
}

export function deleteGroupSet(id: string): Thunk {
  return (dispatch) => void dispatch(commit(remove('groupSets', id)));
}
