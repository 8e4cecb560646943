import { angleMode } from '@chalkpack/schemas/records/math';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Segments } from '../../components/Segments';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { changeMathSettings, selectMathSettings } from '../../state/math';

/** The one angle mode of the calculator, the solver and programs. */
export function AngleSwitch({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Segments
      label="Angle mode"
      options={angleMode.options.map((value) => ({ value, label: value }))}
      value={useAppSelector(selectMathSettings).angle}
      onChange={(angle) => dispatch(changeMathSettings({ angle }))}
      style={style}
    />
  );
}
