import { TeacherHomeScreen } from '../../screens/teacher/TeacherHomeScreen';

export const teacherScreens = { TeacherHome: TeacherHomeScreen };
