/* eslint-disable @typescript-eslint/no-require-imports -- loaded on first use */
import type { CrashReportScreen } from '../../screens/crashes/CrashReportScreen';
import type { CrashReportsScreen } from '../../screens/crashes/CrashReportsScreen';
import type { PlannerItemScreen } from '../../screens/planner/PlannerItemScreen';
import type { PlannerScreen } from '../../screens/planner/PlannerScreen';
import type { NoteScreen } from '../../screens/subjects/NoteScreen';
import type { PictureScreen } from '../../screens/subjects/PictureScreen';
import type { SubjectScreen } from '../../screens/subjects/SubjectScreen';
import type { SubjectsScreen } from '../../screens/subjects/SubjectsScreen';
import type { TimerScreen } from '../../screens/timer/TimerScreen';

export const studyScreens = {
  Subjects: (): typeof SubjectsScreen =>
    require('../../screens/subjects/SubjectsScreen').SubjectsScreen,
  Subject: (): typeof SubjectScreen =>
    require('../../screens/subjects/SubjectScreen').SubjectScreen,
  Note: (): typeof NoteScreen => require('../../screens/subjects/NoteScreen').NoteScreen,
  Picture: (): typeof PictureScreen =>
    require('../../screens/subjects/PictureScreen').PictureScreen,
  Planner: (): typeof PlannerScreen => require('../../screens/planner/PlannerScreen').PlannerScreen,
  PlannerItem: (): typeof PlannerItemScreen =>
    require('../../screens/planner/PlannerItemScreen').PlannerItemScreen,
  Timer: (): typeof TimerScreen => require('../../screens/timer/TimerScreen').TimerScreen,
  CrashReports: (): typeof CrashReportsScreen =>
    require('../../screens/crashes/CrashReportsScreen').CrashReportsScreen,
  CrashReport: (): typeof CrashReportScreen =>
    require('../../screens/crashes/CrashReportScreen').CrashReportScreen,
};
