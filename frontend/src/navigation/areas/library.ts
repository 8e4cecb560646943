import { LibraryScreen } from '../../screens/library/LibraryScreen';
import { PassageScreen } from '../../screens/library/PassageScreen';
import { ShelfScreen } from '../../screens/library/ShelfScreen';
import { UnitScreen } from '../../screens/library/UnitScreen';

export const libraryScreens = {
  Library: LibraryScreen,
  LibraryShelf: ShelfScreen,
  LibraryUnit: UnitScreen,
  Passage: PassageScreen,
};
