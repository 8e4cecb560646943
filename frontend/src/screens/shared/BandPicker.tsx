import { BAND_NAMES, GRADE_BANDS, type GradeBand } from '@chalkpack/schemas/school';
import type { ReactNode } from 'react';
import { Segments } from '../../components/Segments';
import { useAppDispatch, useSetting } from '../../hooks/store';
import { changeSettings } from '../../state/settings';

export const BAND_OPTIONS = GRADE_BANDS.map((value) => ({ value, label: BAND_NAMES[value].short }));

/** Sets the student's own grade band, which the whole app remembers. */
export function BandPicker({ onChange }: { onChange?: (band: GradeBand) => void }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Segments
      label="Grade"
      options={BAND_OPTIONS}
      value={useSetting('gradeBand')}
      onChange={(gradeBand) => {
        dispatch(changeSettings({ gradeBand }));
        onChange?.(gradeBand);
      }}
    />
  );
}
