import { msLeft } from '@chalkpack/core/timer/session';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { ACTION_TOAST_MS, showToast } from '../components/toast';
import { syncAlerts } from '../state/alerts';
import { removeUnusedFiles, sweepAttachments } from '../state/attachmentFiles';
import { clearSharedBackups } from '../state/backup';
import { recordCrash } from '../state/crashes';
import { adoptStrayNotes } from '../state/subjects';
import { selectTimer, settleTimer } from '../state/timer';
import { useAppDispatch, useAppSelector, useRecords } from './store';
import { useServices } from './useServices';

const UNDO_OVER_MS = ACTION_TOAST_MS + 1000;

/** The work that goes on whichever screen is showing. */
export function useStudyUpkeep(): void {
  const dispatch = useAppDispatch();
  const { watchErrors } = useServices();
  const subjects = useRecords('subjects');
  useEffect(
    () => watchErrors((error) => dispatch(recordCrash(error, null))),
    [dispatch, watchErrors],
  );
  useEffect(() => dispatch(adoptStrayNotes()), [dispatch, subjects]);
  useTimerClock();
  useAlertsInStep();
  useFileCleanup();
}

function useTimerClock(): void {
  const dispatch = useAppDispatch();
  const services = useServices();
  const timer = useAppSelector(selectTimer);
  useEffect(() => {
    if (!timer?.endsAt) return;
    dispatch(settleTimer());
    // One long timeout would be thrown off by sleep, or by a change to the clock.
    const ticking = setInterval(() => {
      const focusEnded = timer.state === 'running' && msLeft(timer, services.now()) === 0;
      if (focusEnded) showToast('Focus time is up. Well done!');
      dispatch(settleTimer());
    }, 500);
    return () => clearInterval(ticking);
  }, [dispatch, services, timer]);
}

function useAlertsInStep(): void {
  const dispatch = useAppDispatch();
  const timer = useAppSelector(selectTimer);
  const items = useRecords('plannerItems');
  useEffect(() => {
    const sync = (): void => void dispatch(syncAlerts());
    sync();
    // The time zone or the permission may have changed while the app was away.
    const watch = AppState.addEventListener('change', sync);
    return () => watch.remove();
  }, [dispatch, timer, items]);
}

/** A file that cannot be removed now is swept up at a later launch. */
function useFileCleanup(): void {
  const dispatch = useAppDispatch();
  const attachments = useRecords('attachments');
  const seen = useRef(new Set<string>());
  useEffect(() => {
    void Promise.allSettled([dispatch(sweepAttachments()), dispatch(clearSharedBackups())]);
  }, [dispatch]);
  useEffect(() => {
    const inUse = new Set(attachments.map(({ localPath }) => localPath));
    for (const path of inUse) seen.current.add(path);
    if (seen.current.size === inUse.size) return;
    const wait = setTimeout(() => {
      dispatch(removeUnusedFiles([...seen.current])).catch(() => {});
      seen.current = inUse;
    }, UNDO_OVER_MS);
    return () => clearTimeout(wait);
  }, [dispatch, attachments]);
}
