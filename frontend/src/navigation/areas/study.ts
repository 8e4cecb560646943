import { CrashReportScreen } from '../../screens/crashes/CrashReportScreen';
import { CrashReportsScreen } from '../../screens/crashes/CrashReportsScreen';
import { PlannerItemScreen } from '../../screens/planner/PlannerItemScreen';
import { PlannerScreen } from '../../screens/planner/PlannerScreen';
import { NoteScreen } from '../../screens/subjects/NoteScreen';
import { PictureScreen } from '../../screens/subjects/PictureScreen';
import { SubjectScreen } from '../../screens/subjects/SubjectScreen';
import { SubjectsScreen } from '../../screens/subjects/SubjectsScreen';
import { TimerScreen } from '../../screens/timer/TimerScreen';

export const studyScreens = {
  Subjects: SubjectsScreen,
  Subject: SubjectScreen,
  Note: NoteScreen,
  Picture: PictureScreen,
  Planner: PlannerScreen,
  PlannerItem: PlannerItemScreen,
  Timer: TimerScreen,
  CrashReports: CrashReportsScreen,
  CrashReport: CrashReportScreen,
};
