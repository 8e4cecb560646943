import type { CrashReport } from '@chalkpack/schemas/records/crashes';
import { commit, put, remove } from './records';
import { selectSettings } from './settings';
import type { Thunk } from './store';

const MOST_REPORTS = 20;
const MOST_FRAMES = 30;

/** The function, and the file's own name with line and column, as Hermes and V8 write them. */
const FRAME = /^\s+at (?:([\w$.<> ]+) \()?(?:[^?]*[/ ])?([\w.-]+)(?:\?\S*)?(:\d+:\d+)\)?$/;

/** Keeps a report if the user has turned them on. Settles once saving has been tried. */
export function recordCrash(thrown: unknown, screen: string | null): Thunk<Promise<void>> {
  return (dispatch, getState, { services, saved }) => {
    if (selectSettings(getState()).crashReports) {
      const error = thrown instanceof Error ? thrown : null;
      const report: CrashReport = {
        id: services.newId(),
        createdAt: services.now().toISOString(),
        errorName: error && /^\w*Error$/.test(error.name) ? error.name : 'Error',
        screen,
        frames: error ? framesOf(error) : [],
        ...services.device,
      };
      const oldest = getState().records.crashReports.slice(0, 1 - MOST_REPORTS);
      const dropped = oldest.map(({ id }) => id);
      dispatch(commit(remove('crashReports', dropped), put('crashReports', report)));
    }
    return saved().catch(() => {});
  };
}

function framesOf({ stack = '', message }: Error): string[] {
  // The message goes first, since its own lines could pass for frames.
  const lines = stack.replace(message, '').split('\n', MOST_FRAMES + 1);
  return lines.flatMap((line) => {
    const [, name = 'anonymous', file, place] = FRAME.exec(line) ?? [];
    return file ? [`${name} (${file}${place})`] : [];
  });
}

/** All that the user reads, and all that is shared. */
export function reportText(report: CrashReport): string {
  return [
    `Chalkpack ${report.appVersion}`,
    `${report.model}, ${report.system}`,
    report.createdAt,
    '',
    report.screen ? `${report.errorName} on the ${report.screen} screen` : report.errorName,
    ...report.frames.map((frame) => `at ${frame}`),
  ].join('\n');
}
