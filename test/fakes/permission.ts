import type { Permission, PermissionState } from '@chalkpack/frontend/src/services/permission';

/** Like Android, it stays willing to ask after one refusal. */
export class FakePermission implements Permission {
  /** What the user answers at the prompt. */
  agrees = true;
  prompts = 0;
  private state: PermissionState = 'askable';
  private readonly watchers = new Set<() => void>();

  /** The user comes back to the app, with the permission in this state. */
  set(state: PermissionState): void {
    this.state = state;
    this.watchers.forEach((onChange) => onChange());
  }

  async check(): Promise<PermissionState> {
    return this.state;
  }

  async request(): Promise<boolean> {
    this.prompts++;
    if (this.state === 'askable' && this.agrees) this.state = 'granted';
    return this.state === 'granted';
  }

  watch(onChange: () => void): () => void {
    this.watchers.add(onChange);
    return () => void this.watchers.delete(onChange);
  }
}
