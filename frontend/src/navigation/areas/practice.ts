import { ActivityScreen } from '../../screens/practice/ActivityScreen';
import { PracticeScreen } from '../../screens/practice/PracticeScreen';
import { ProgressScreen } from '../../screens/practice/ProgressScreen';
import { ReviewListScreen } from '../../screens/practice/ReviewListScreen';
import { RoundScreen } from '../../screens/practice/RoundScreen';

export const practiceScreens = {
  Practice: PracticeScreen,
  Activity: ActivityScreen,
  Round: RoundScreen,
  ReviewList: ReviewListScreen,
  Progress: ProgressScreen,
};
