/* eslint-disable @typescript-eslint/no-require-imports -- loaded on first use */
import type { LibraryScreen } from '../../screens/library/LibraryScreen';
import type { PassageScreen } from '../../screens/library/PassageScreen';
import type { ShelfScreen } from '../../screens/library/ShelfScreen';
import type { UnitScreen } from '../../screens/library/UnitScreen';

export const libraryScreens = {
  Library: (): typeof LibraryScreen => require('../../screens/library/LibraryScreen').LibraryScreen,
  LibraryShelf: (): typeof ShelfScreen => require('../../screens/library/ShelfScreen').ShelfScreen,
  LibraryUnit: (): typeof UnitScreen => require('../../screens/library/UnitScreen').UnitScreen,
  Passage: (): typeof PassageScreen => require('../../screens/library/PassageScreen').PassageScreen,
};
