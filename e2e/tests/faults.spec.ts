import { expect, test, type AppPage } from '../app';
import { answerOf, ask } from '../steps/ask';
import { setAirplaneMode } from '../steps/controls';

/** Spoils the installed pack's own file. Overwriting keeps its size and header, so only a query can tell. */
function spoilPack({ page }: AppPage, how: 'overwrite' | 'delete') {
  return page.evaluate(async (chosen) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('pack');
    const [file] = await Array.fromAsync(folder.values());
    if (chosen === 'delete') return folder.removeEntry(file.name);
    const { size } = await file.getFile();
    const writer = await file.createWritable({ keepExistingData: true });
    const position = 1 << 16;
    await writer.write({ type: 'write', position, data: new Uint8Array(size - position) });
    await writer.close();
  }, how);
}

async function downloadPack(app: AppPage) {
  await app.tap(/^Download/);
  await expect(app.text('You have the newest pack.')).toBeVisible({ timeout: 100_000 });
}

test('faults: a pack that fails to arrive, is damaged and is deleted is put right each time', async ({
  app,
}) => {
  test.slow();
  await test.step('after Skip, it installs from Settings once there is a network', async () => {
    await app.start();
    await setAirplaneMode(app, true);
    await app.go('More', 'Settings', 'Knowledge pack');
    await expect(app.text(/could not get the pack/)).toBeVisible();
    await app.expectAccessible('a failed download');
    await setAirplaneMode(app, false);
    await app.tap('Retry');
    await downloadPack(app);
    await app.go('Ask');
    await ask(app);
    await app.tap('Save', 'Science');
  });

  for (const how of ['overwrite', 'delete'] as const) {
    await test.step(`${how} its file, and repair it`, async () => {
      await spoilPack(app, how);
      await app.relaunch();
      await ask(app);
      await expect(app.text('The knowledge pack is damaged. Your own work is safe.')).toBeVisible();
      await app.tap('Repair the pack');
      await downloadPack(app);
      await app.tap('Back');
      await expect(answerOf(app)).toContainText('plants use sunlight');
    });
  }

  await app.goOffline();
  await app.go('More', 'Settings');
  await expect(app.button(/^Knowledge pack.*Installed/)).toBeVisible();
  await app.go('Subjects', 'Science');
  await expect(app.button(/^What is photosynthesis/)).toHaveCount(1);
});

test('faults: a double tap neither answers the dialog that it opens nor deletes the next row', async ({
  app,
  page,
}) => {
  await app.start();
  await app.go('Subjects', 'Options for Math');
  await app.button('Delete').hover();
  await app.stopClock();
  await app.tap('Delete');
  // Long enough for the second dialog to open, and still within a double tap.
  await page.clock.runFor(150);
  await expect(app.text('Delete Math?')).toBeVisible();
  await app.button('Delete').click({ force: true });

  await page.clock.resume();
  await app.tap('Cancel');
  await expect(app.text('6 subjects · 0 notes')).toBeVisible();

  await app.go('Ask');
  for (const sum of ['1 + 1', '2 + 2']) {
    await ask(app, sum);
    await answerOf(app).waitFor();
    await app.tap('New question');
  }
  await app.button('Delete 2 + 2').hover();
  await app.stopClock();
  await app.button('Delete 2 + 2').dblclick({ delay: 50 });
  await expect(app.button(/^Delete \d/)).toHaveAccessibleName('Delete 1 + 1');
});

test('faults: records still held by the page before a reload are waited for, and kept', async ({
  app,
  page,
  context,
}) => {
  await app.start();
  await app.go('Subjects');
  await app.relaunch();
  await page.goto('/frame.css');

  const holder = await context.newPage();
  await holder.goto('/frame.css');
  await expect(() =>
    holder.evaluate(async () => {
      const pool = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('.opfs-sahpool');
      const files = await Array.fromAsync((await pool.getDirectoryHandle('.opaque')).values());
      globalThis.held = await files.at(-1).createWritable({ keepExistingData: true });
    }),
  ).toPass();

  await page.goto('/');
  await expect(app.text('Your work is slow to open')).toBeVisible();
  await app.expectAccessible('Recovery');
  await holder.close();
  await expect(app.text('6 subjects · 0 notes')).toBeVisible();
});
