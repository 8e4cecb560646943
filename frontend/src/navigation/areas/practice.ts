/* eslint-disable @typescript-eslint/no-require-imports -- loaded on first use */
import type { ActivityScreen } from '../../screens/practice/ActivityScreen';
import type { PracticeScreen } from '../../screens/practice/PracticeScreen';
import type { ProgressScreen } from '../../screens/practice/ProgressScreen';
import type { ReviewListScreen } from '../../screens/practice/ReviewListScreen';
import type { RoundScreen } from '../../screens/practice/RoundScreen';

export const practiceScreens = {
  Practice: (): typeof PracticeScreen =>
    require('../../screens/practice/PracticeScreen').PracticeScreen,
  Activity: (): typeof ActivityScreen =>
    require('../../screens/practice/ActivityScreen').ActivityScreen,
  Round: (): typeof RoundScreen => require('../../screens/practice/RoundScreen').RoundScreen,
  ReviewList: (): typeof ReviewListScreen =>
    require('../../screens/practice/ReviewListScreen').ReviewListScreen,
  Progress: (): typeof ProgressScreen =>
    require('../../screens/practice/ProgressScreen').ProgressScreen,
};
