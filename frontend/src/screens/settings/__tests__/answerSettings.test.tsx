import { MODEL_FILE } from '@chalkpack/test/fakes/answers';
import { press, renderApp, stored } from '@chalkpack/test/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { commit, put } from '../../../state/records';

test('Settings says why the model is off, turns it back on, and opts in to online answers', async () => {
  const services = await renderApp({
    settings: { lastTab: 'MoreTab' },
    prepare: (store) =>
      store.dispatch(
        commit(
          put('packFiles', MODEL_FILE),
          put('modelStarts', { id: 'model', sha256: MODEL_FILE.sha256, state: 'starting' }),
        ),
      ),
  });
  await press(/^Settings/);
  await screen.findByText('Chalkpack closed while the answer model was starting.');
  await press('Turn it back on');
  expect(screen.getByText(/^Ready\. It rewords/)).toBeOnTheScreen();

  expect(screen.getByRole('switch', { name: /^Online answers/ })).not.toBeChecked();
  await press(/^Online answers/, 'switch');
  await waitFor(async () =>
    expect(await stored(services)).toMatchObject({
      settings: [{ onlineAnswers: true }],
      modelStarts: [],
    }),
  );
});
