import { Refusal } from '../../refusal';
import type { Table } from '../table';
import { Archive, type Link } from './archive';
import { readNumberFormats } from './numbers';
import { readSheet } from './sheet';
import { readSharedStrings } from './strings';
import { tagsNamed, withoutPrefix } from './xml';

export function readWorkbook(bytes: Uint8Array): Table {
  try {
    return readFirstTab(new Archive(bytes));
  } catch (cause) {
    if (cause instanceof Refusal) throw cause;
    throw new Refusal('This workbook is damaged. Download it again, or save a new copy as .xlsx.', {
      cause,
    });
  }
}

function readFirstTab(archive: Archive): Table {
  const path = pathOf('officeDocument', archive.linksFrom('')) ?? 'xl/workbook.xml';
  const tabs = tagsNamed('sheet', archive.read(path)).filter(
    ({ state = 'visible' }) => state === 'visible',
  );
  const [tab] = tabs;
  if (!tab) {
    throw new Refusal(
      'This is not an Excel workbook. Open it in the program that made it, and export it as .xlsx or CSV UTF-8.',
    );
  }
  const links = archive.linksFrom(path);
  const linkId = Object.entries(tab).find(([name]) => withoutPrefix(name) === 'id')?.[1];
  const sheet = archive.read(links.find(({ id }) => id === linkId)?.path);
  if (sheet === '') throw new Error('The first tab is missing.');
  const rows = readSheet(sheet, {
    strings: readSharedStrings(archive.read(pathOf('sharedStrings', links))),
    formats: readNumberFormats(archive.read(pathOf('styles', links))),
  });
  return { rows, tab: tabs.length > 1 ? tab.name : undefined };
}

function pathOf(kind: string, links: Link[]): string | undefined {
  return links.find((link) => link.kind === kind)?.path;
}
