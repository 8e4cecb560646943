import type { SqlDatabase } from '@chalkpack/core/ports';
import { App } from '@chalkpack/frontend/src/App';
import { commit, put } from '@chalkpack/frontend/src/state/records';
import { loadRecords } from '@chalkpack/frontend/src/state/saving/load';
import { changeSettings } from '@chalkpack/frontend/src/state/settings';
import { openStore, type AppStore } from '@chalkpack/frontend/src/state/store';
import { asDatabase } from '@chalkpack/pack/sqlite';
import type { Settings } from '@chalkpack/schemas/records/settings';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { fakeServices, type FakeServices } from './fakes/services';

configure({ asyncUtilTimeout: 20_000 });

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

interface Start {
  services?: FakeServices;
  settings?: Partial<Settings>;
  /** Installs this database as the pack. */
  pack?: SqlDatabase;
  /** Puts records in place before the launch. */
  prepare?: (store: AppStore, services: FakeServices) => unknown;
}

/** Launches the app on whatever `services` has stored. */
export async function launch(services: FakeServices) {
  render(
    <SafeAreaProvider initialMetrics={PHONE}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await act(async () => {});
}

/** Launches the whole app, past Setup. `settings: { lastTab: 'MathTab' }` chooses where it opens. */
export async function renderApp({
  services = fakeServices(),
  settings,
  pack,
  prepare,
}: Start = {}) {
  const earlier = new AbortController();
  const store = await openStore(services, earlier.signal);
  store.dispatch(
    changeSettings({ setupSeen: true, ...(pack && { packVersion: 'test' }), ...settings }),
  );
  if (pack) {
    services.disk.pack = pack;
    await services.files.write('pack/test', new Uint8Array(1));
    store.dispatch(
      commit(put('packFiles', { id: 'library.db', sha256: 'test', path: 'pack/test', size: 1 })),
    );
  }
  await prepare?.(store, services);
  await store.saved();
  earlier.abort();
  await launch(services);
  await screen.findByLabelText('More');
  return services;
}

/** Presses the control with this accessible name, once there is one. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** What is on disk now. Saving takes a moment, so call it inside `waitFor`. */
export async function stored(services: FakeServices) {
  return (await loadRecords(asDatabase(services.disk.records))).records;
}
