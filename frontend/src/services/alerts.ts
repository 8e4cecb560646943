import type { AlertCenter } from '@chalkpack/core/planner/alerts';

export interface AlertServices {
  alerts: AlertCenter;
  /** Only where alerts can be minutes late until the user allows exact alarms. */
  openAlarmSettings?: () => Promise<void>;
  /**
   * Reports each uncaught error, until the function that it returns is called. An error that ends
   * the app waits briefly for the listener.
   */
  watchErrors(listener: (error: unknown) => Promise<void>): () => void;
}
