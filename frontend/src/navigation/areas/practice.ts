import { PracticeScreen } from '../../screens/practice/PracticeScreen';

export const practiceScreens = { Practice: PracticeScreen };
