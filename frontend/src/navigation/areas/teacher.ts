import { AttendanceHistoryScreen } from '../../screens/teacher/attendance/AttendanceHistoryScreen';
import { AttendanceScreen } from '../../screens/teacher/attendance/AttendanceScreen';
import { ClassDetailScreen } from '../../screens/teacher/classes/ClassDetailScreen';
import { ClassFormScreen } from '../../screens/teacher/classes/ClassFormScreen';
import { StudentFormScreen } from '../../screens/teacher/classes/StudentFormScreen';
import { GroupsScreen } from '../../screens/teacher/groups/GroupsScreen';
import { SavedGroupsScreen } from '../../screens/teacher/groups/SavedGroupsScreen';
import { LessonPlanScreen } from '../../screens/teacher/plans/LessonPlanScreen';
import { LessonPlansScreen } from '../../screens/teacher/plans/LessonPlansScreen';
import { RosterImportScreen } from '../../screens/teacher/roster/RosterImportScreen';
import { TeacherHomeScreen } from '../../screens/teacher/TeacherHomeScreen';

export const teacherScreens = {
  TeacherHome: TeacherHomeScreen,
  ClassForm: ClassFormScreen,
  ClassDetail: ClassDetailScreen,
  StudentForm: StudentFormScreen,
  RosterImport: RosterImportScreen,
  Attendance: AttendanceScreen,
  AttendanceHistory: AttendanceHistoryScreen,
  Groups: GroupsScreen,
  SavedGroups: SavedGroupsScreen,
  LessonPlans: LessonPlansScreen,
  LessonPlan: LessonPlanScreen,
};
