import type { AlertCenter } from '@chalkpack/core/planner/alerts';

export interface AlertServices {
  alerts: AlertCenter;
  /**
   * Reports each uncaught error, until the function that it returns is called. An error that ends
   * the app waits briefly for the listener.
   */
  watchErrors(listener: (error: unknown) => Promise<void>): () => void;
}
