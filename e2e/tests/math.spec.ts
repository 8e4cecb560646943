import { expect, test, type AppPage } from '../app';

function math(app: AppPage, name: string) {
  return app.page.getByRole('math', { name, exact: true });
}

/** The runs of a drawn curve, each as its points in pixels. */
async function strokesOf(app: AppPage, curve: number) {
  const path = (await app.page.getByTestId(`curve-${curve}`).getAttribute('d')) ?? '';
  return path
    .split('M')
    .slice(1)
    .map((stroke) => stroke.split('L').map((point) => point.split(' ').map(Number)));
}

test.beforeEach(({ app }) => app.start());

test('solver: sign keys type at the cursor, and the steps follow', async ({ app }) => {
  await app.go('Math', 'Solver');
  await app.field('Problem').pressSequentially('1/2 +');
  await expect(app.text('A number is missing after “+”.')).toBeVisible();

  await app.field('Problem').pressSequentially(' 2/32');
  await app.field('Problem').press('ArrowLeft');
  await app.tap('times');
  await expect(app.field('Problem')).toHaveValue('1/2 + 2/3×2');
  await expect(math(app, '11/6 = 1 5/6 ≈ 1.8333')).toBeVisible();
  await expect(math(app, '3/6 + 8/6')).toBeVisible();
});

test('graph: four curves with gaps only at their poles, moved, zoomed and traced', async ({
  app,
  page,
}) => {
  const plane = page.getByRole('img', { name: /^Graph/ });
  await app.go('Math', 'Graph');
  for (const [index, text] of ['y = x^2 - 3', '1/x^2', 'tan(x)', '1000x'].entries()) {
    if (index > 0) await app.tap('Add expression');
    await app.field(`Expression ${index + 1}`).fill(text);
  }
  await expect(app.button('Add expression')).toBeHidden();
  await expect.poll(() => strokesOf(app, 3)).toHaveLength(5);
  for (const button of ['Zoom in', 'Look right', 'Zoom out', 'Zoom out', 'Zoom out', 'Reset']) {
    await app.tap(button);
    await expect.poll(() => strokesOf(app, 2)).toHaveLength(2);
    await expect.poll(() => strokesOf(app, 4)).toHaveLength(1);
  }

  await plane.scrollIntoViewIfNeeded();
  const box = (await plane.boundingBox())!;
  const unit = box.width / 11;
  const at = (x: number, y: number) => ({
    x: box.x + box.width / 2 + x * unit,
    y: box.y + box.height / 2 - y * unit,
  });
  await page.mouse.click(at(2, 1).x, at(2, 1).y);
  await expect(app.text('(2, 1)')).toBeVisible();

  await page.mouse.move(at(3, 0).x, at(3, 0).y);
  await page.mouse.down();
  await page.mouse.move(at(0, 0).x, at(0, 0).y, { steps: 16 });
  await page.mouse.up();
  await expect(plane).toHaveAccessibleName(/x from −2\.\d to 8\.\d/);

  const touch = await page.context().newCDPSession(page);
  for (let step = 0; step <= 12; step++) {
    const touchPoints = [at(-1 - step / 4, 0), at(1 + step / 4, 0)];
    await touch.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(plane).toHaveAccessibleName(/x from [01][\d.]* to [345]/);

  await app.relaunch();
  await app.tap(/^Graph/);
  await expect(app.field('Expression 3')).toHaveValue('tan(x)');
});

test('programs: written, run, stopped at the limit and kept', async ({ app, page }) => {
  const editor = app.field('Program lines');
  await app.go('Math', 'Programs', 'New program');
  await app.field('Name').fill('Countdown');
  await editor.fill('input n\nprint n +');
  await app.tap('Run');
  await expect(app.text('Line 2: A number is missing after “+”.')).toBeVisible();

  for (const [body, message] of [
    ['goto 1', 'Step limit reached.'],
    ['let x = 3\nlet x = x * x\ngoto 2', 'Line 2: That number is too big'],
  ] as const) {
    await editor.fill(body);
    await app.tap('Run');
    await expect(app.text(message)).toBeVisible();
    await app.tap('Back');
  }

  await editor.fill('input n\nprint n\nlet n = n - 1\nif n > 0 goto 2');
  await app.relaunch();
  await app.tap(/^Programs/);
  await app.tap('Run Countdown');
  await app.field('n').fill('3');
  await app.tap('Enter');
  await expect(page.getByRole('log')).toHaveText('n › 3 3 2 1');
  await expect(app.text('Finished.')).toBeVisible();
});
