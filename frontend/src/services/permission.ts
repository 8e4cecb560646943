/** `askable` means that the system would show its prompt. */
export type PermissionState = 'granted' | 'askable' | 'denied';

export interface Permission {
  check(): Promise<PermissionState>;
  /** Shows the system's prompt. True when the user agrees. */
  request(): Promise<boolean>;
  /** Calls back whenever the state may have changed, until the function that it returns is called. */
  watch(onChange: () => void): () => void;
}
