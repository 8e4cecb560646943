import { SubjectsScreen } from '../../screens/subjects/SubjectsScreen';
import { PlannerScreen } from '../../screens/planner/PlannerScreen';
import { TimerScreen } from '../../screens/timer/TimerScreen';

export const studyScreens = {
  Subjects: SubjectsScreen,
  Planner: PlannerScreen,
  Timer: TimerScreen,
};
