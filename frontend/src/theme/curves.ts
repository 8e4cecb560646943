import { useLook } from './theme';

const LIGHT = ['#0066FF', '#C2410C', '#047857', '#9333EA'];
const DARK = ['#818CF8', '#FB923C', '#4ADE80', '#F0ABFC'];

/** The colour of each graph. Text in the page's colour is readable on all of them. */
export function useCurveColor(index: number): string {
  const colors = useLook().dark ? DARK : LIGHT;
  return colors[index % colors.length]!;
}
