import type { AppPage } from '../app';
import { fillMyCard } from '../steps/cards';
import { fixture, pickFile } from '../steps/files';
import type { Walk } from './walk';

export async function walkNotes(app: AppPage, walk: Walk) {
  await app.go('More', 'Scan and import');
  await walk.see('Scan', 'Scan and import');
  await pickFile(app, /^Choose a file/, 'page.png', fixture('scans/clean-print.png'));
  await app.field('Text').waitFor();
  await walk.see('ScanReview', 'Check the text');
  await app.tap('Save as a note', 'Science', 'Back');

  await app.go('Subjects');
  await walk.see('Subjects');
  await app.tap(/^Science/);
  await walk.see('Subject', 'Science');
  await app.tap(/Imported · Edited/);
  await walk.see('Note');
  await app.tap(/^Picture/);
  await walk.see('Picture');
  await app.tap('Back', 'Share as QR');
  await walk.see('ShareQr', 'Share as QR');
}

export async function walkPlanner(app: AppPage, walk: Walk) {
  await app.go('More', 'Planner', 'Add to planner');
  await app.choose('Study block');
  await app.tap('Save');
  await walk.see('PlannerItem', 'New study block');
  await app.field('Title').fill('Fractions');
  await app.tap('Save');
  await walk.see('Planner');
  await app.tap('Start timer for Fractions');
  await walk.see('Timer');
  await app.tap('Reset');
}

export async function walkCards(app: AppPage, walk: Walk) {
  await fillMyCard(app);
  await walk.see('CardEditor', /My Card/);
  await app.tap('Save');
  await walk.see('Cards');
  await app.tap('Show QR');
  await walk.see('MyCard', 'My Card');
}

export async function walkSettings(app: AppPage, walk: Walk) {
  await app.go('More');
  await walk.see('More');
  await app.tap('About');
  await walk.see('About');
  await app.tap('Back', 'Settings');
  await app.page.getByRole('switch', { name: /^Crash reports/ }).click();
  await app.page.evaluate(() => dispatchEvent(new ErrorEvent('error', { error: new TypeError() })));
  await walk.see('Settings');
  await app.tap(/^Knowledge pack/);
  await walk.see('Pack', 'Knowledge pack');
  await app.tap('Back', /^Read reports/);
  await walk.see('CrashReports', 'Crash reports');
  await app.tap(/TypeError/);
  await walk.see('CrashReport', 'Crash report');
}
