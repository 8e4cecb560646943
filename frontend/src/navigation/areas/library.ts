import { LibraryScreen } from '../../screens/library/LibraryScreen';
import { PassageScreen } from '../../screens/library/PassageScreen';

export const libraryScreens = { Library: LibraryScreen, Passage: PassageScreen };
