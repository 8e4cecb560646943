import type { Status } from '@chalkpack/schemas/records/teacher';
import type { IconName } from '../../../components/Icon';
import type { Palette, Tone } from '../../../theme/palettes';

export const STATUS_LOOKS: Record<
  Status,
  { label: string; icon: IconName; tone: Tone; fill: keyof Palette }
> = {
  present: { label: 'Present', icon: 'checkmark', tone: 'good', fill: 'goodFill' },
  absent: { label: 'Absent', icon: 'close', tone: 'bad', fill: 'badFill' },
  late: { label: 'Late', icon: 'time-outline', tone: 'caution', fill: 'cautionFill' },
  excused: { label: 'Excused', icon: 'document-text-outline', tone: 'accent', fill: 'accentFill' },
};
