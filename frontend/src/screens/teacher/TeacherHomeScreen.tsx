import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export function TeacherHomeScreen(): ReactNode {
  return <Screen title="TeacherHome">{null}</Screen>;
}
