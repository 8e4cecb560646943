import { launch, press, renderApp } from '@chalkpack/test/renderApp';
import { act, screen } from '@testing-library/react-native';

async function usedPhone() {
  const services = await renderApp({ settings: { lastTab: 'MoreTab' } });
  screen.unmount();
  return services;
}

test('records from a newer app can be exported, and open on Retry once they are readable', async () => {
  const services = await usedPhone();
  const { user_version: version } = services.disk.records.get('PRAGMA user_version');
  services.disk.records.exec('PRAGMA user_version = 99');
  await launch(services);
  await screen.findByText(/newer Chalkpack/);
  await press('Export what is saved');
  expect(Buffer.from(services.outbox.files[0].bytes).toString()).toContain('Social Studies');

  services.disk.records.exec(`PRAGMA user_version = ${version}`);
  await press('Retry');
  await screen.findByRole('heading', { name: 'More' });
});

test('a slow read writes nothing, says so, and opens the app when it ends', async () => {
  const services = await usedPhone();
  let finish;
  const reading = new Promise((resolve) => (finish = resolve));
  services.disk.beforeRead = () => reading;
  services.disk.beforeWrite = jest.fn();
  await launch(services);

  expect(await screen.findByText('Your work is slow to open')).toBeOnTheScreen();
  expect(services.disk.beforeWrite).not.toHaveBeenCalled();
  await act(async () => finish());
  await screen.findByRole('heading', { name: 'More' });
});

test('an unreadable record is pointed out in Settings, and a full disk above every screen', async () => {
  const services = await usedPhone();
  services.disk.records.exec(`INSERT INTO records VALUES ('notes', 'torn', '{')`);
  services.disk.beforeWrite = () => Promise.reject(new Error('database or disk is full'));
  await launch(services);
  await press(/Settings/);
  expect(await screen.findByText('1 saved item could not be read.')).toBeOnTheScreen();
  expect(await screen.findByText('Storage full.')).toBeOnTheScreen();
});
