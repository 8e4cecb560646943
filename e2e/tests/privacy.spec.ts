import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '../app';
import { walkAsk, walkLibrary, walkWords } from '../walk/knowledge';
import { walkMath, walkPractice } from '../walk/math';
import { walkCards, walkNotes, walkPlanner, walkSettings } from '../walk/study';
import { walkTeacher } from '../walk/teacher';
import { Walk } from '../walk/walk';

const AREAS = new URL('../../frontend/src/navigation/areas/', import.meta.url);
const LEGS = [
  walkAsk,
  walkLibrary,
  walkWords,
  walkMath,
  walkPractice,
  walkNotes,
  walkPlanner,
  walkCards,
  walkTeacher,
  walkSettings,
];

/** Read as text, since the screens that these files import do not load in Node. */
function registeredScreens() {
  return readdirSync(AREAS).flatMap(
    (name) => readFileSync(new URL(name, AREAS), 'utf8').match(/\b[A-Z]\w*(?=:)/g) ?? [],
  );
}

test('privacy: after Setup, every screen passes axe and none makes a request', async ({
  app,
  page,
  context,
}) => {
  test.slow();
  await context.grantPermissions(['camera', 'microphone']);
  await page.goto('/');
  await expect(app.button(/^Download/)).toBeVisible();
  await app.expectAccessible('Setup');
  await app.finishSetup({ pack: true });
  expect(app.requests.splice(0).map(({ pathname }) => pathname)).toContain('/pack/manifest.json');

  await app.relaunch();
  const walk = new Walk(app);
  for (const leg of LEGS) {
    await test.step(leg.name, () => leg(app, walk));
    await walk.backToTab();
  }

  expect(walk.screens.sort()).toEqual(registeredScreens().sort());
  expect(app.requests.map(String)).toEqual([]);
});
