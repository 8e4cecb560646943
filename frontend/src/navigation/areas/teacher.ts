/* eslint-disable @typescript-eslint/no-require-imports -- loaded on first use */
import type { AttendanceHistoryScreen } from '../../screens/teacher/attendance/AttendanceHistoryScreen';
import type { AttendanceScreen } from '../../screens/teacher/attendance/AttendanceScreen';
import type { ClassDetailScreen } from '../../screens/teacher/classes/ClassDetailScreen';
import type { ClassFormScreen } from '../../screens/teacher/classes/ClassFormScreen';
import type { StudentFormScreen } from '../../screens/teacher/classes/StudentFormScreen';
import type { GroupsScreen } from '../../screens/teacher/groups/GroupsScreen';
import type { SavedGroupsScreen } from '../../screens/teacher/groups/SavedGroupsScreen';
import type { LessonPlanScreen } from '../../screens/teacher/plans/LessonPlanScreen';
import type { LessonPlansScreen } from '../../screens/teacher/plans/LessonPlansScreen';
import type { RosterImportScreen } from '../../screens/teacher/roster/RosterImportScreen';
import type { TeacherHomeScreen } from '../../screens/teacher/TeacherHomeScreen';

export const teacherScreens = {
  TeacherHome: (): typeof TeacherHomeScreen =>
    require('../../screens/teacher/TeacherHomeScreen').TeacherHomeScreen,
  ClassForm: (): typeof ClassFormScreen =>
    require('../../screens/teacher/classes/ClassFormScreen').ClassFormScreen,
  ClassDetail: (): typeof ClassDetailScreen =>
    require('../../screens/teacher/classes/ClassDetailScreen').ClassDetailScreen,
  StudentForm: (): typeof StudentFormScreen =>
    require('../../screens/teacher/classes/StudentFormScreen').StudentFormScreen,
  RosterImport: (): typeof RosterImportScreen =>
    require('../../screens/teacher/roster/RosterImportScreen').RosterImportScreen,
  Attendance: (): typeof AttendanceScreen =>
    require('../../screens/teacher/attendance/AttendanceScreen').AttendanceScreen,
  AttendanceHistory: (): typeof AttendanceHistoryScreen =>
    require('../../screens/teacher/attendance/AttendanceHistoryScreen').AttendanceHistoryScreen,
  Groups: (): typeof GroupsScreen =>
    require('../../screens/teacher/groups/GroupsScreen').GroupsScreen,
  SavedGroups: (): typeof SavedGroupsScreen =>
    require('../../screens/teacher/groups/SavedGroupsScreen').SavedGroupsScreen,
  LessonPlans: (): typeof LessonPlansScreen =>
    require('../../screens/teacher/plans/LessonPlansScreen').LessonPlansScreen,
  LessonPlan: (): typeof LessonPlanScreen =>
    require('../../screens/teacher/plans/LessonPlanScreen').LessonPlanScreen,
};
