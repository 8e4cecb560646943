import { useEffect } from 'react';
import { AppState } from 'react-native';
import { noticeModelCrash, releaseModel } from '../state/model/localModel';
import { selectModelFile } from '../state/model/status';
import { useAppDispatch, useAppSelector } from './store';

/** Frees the model's memory when the app is left, or the model's file is replaced or removed. */
export function useModelUpkeep(): void {
  const dispatch = useAppDispatch();
  const path = useAppSelector((state) => selectModelFile(state)?.path);

  useEffect(() => dispatch(noticeModelCrash()), [dispatch]);

  useEffect(() => {
    if (!path) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void dispatch(releaseModel());
    });
    return () => {
      subscription.remove();
      void dispatch(releaseModel());
    };
  }, [dispatch, path]);
}
