import { fakeServices } from '@chalkpack/test/fakes/services';
import { launch, press, renderApp, stored } from '@chalkpack/test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const PACK = {
  'library.db': new Uint8Array(900),
  'voice.bin': new Uint8Array(2000),
  'model.gguf': new Uint8Array(5000),
};
const installedNames = async (services) => (await stored(services)).packFiles.map(({ id }) => id);

test('Setup offers Retry, says when storage is full, and lets the model wait', async () => {
  const services = fakeServices();
  await launch(services);
  await screen.findByText(/could not get the pack/);

  await services.packSource.publish(PACK);
  await press('Retry');
  await press(/Answer model/, 'checkbox');
  await press('3–5', 'radio');
  services.disk.capacity = 10;
  await press('Download 3 KB');
  await screen.findByText('Storage full.');

  services.disk.capacity = Infinity;
  await press('Retry');
  await press('Start studying now');

  await screen.findByRole('heading', { name: 'Ask' });
  await waitFor(async () =>
    expect(await installedNames(services)).toEqual(['library.db', 'voice.bin']),
  );
  expect((await stored(services)).settings[0].gradeBand).toBe('3-5');
});

test('Settings installs the pack later, without a model that the phone cannot run, and removes an extra', async () => {
  const services = await renderApp({ settings: { lastTab: 'MoreTab' } });
  await services.packSource.publish(PACK, 6e9);
  await press('Settings');
  await press(/Knowledge pack/);
  await screen.findByText(/too little memory/);
  await press('Download 3 KB');
  await screen.findByText('You have the newest pack.');

  await press('Remove voice questions');
  await press('Remove');
  await waitFor(async () => expect(await installedNames(services)).toEqual(['library.db']));
});
