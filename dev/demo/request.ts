import type { Services } from '@chalkpack/frontend/src/services/services';
import { openStore } from '@chalkpack/frontend/src/state/store';
import { addDemoData } from './demoData';

const FLAG = 'chalkpack-demo-requested';

/** The running app owns the store, so the data goes in between two launches. */
export function requestDemoData(): void {
  sessionStorage.setItem(FLAG, 'yes');
  location.reload();
}

export function isDemoDataRequested(): boolean {
  return sessionStorage.getItem(FLAG) !== null;
}

export async function storeDemoDataAndRelaunch(services: Services): Promise<void> {
  sessionStorage.removeItem(FLAG);
  try {
    const store = await openStore(services);
    store.dispatch(addDemoData());
    await store.saved();
  } catch (error) {
    alert(`The demo data was not loaded. ${String(error)}`);
  }
  location.reload();
}
