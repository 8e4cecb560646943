import { ANGLE_UNITS } from '@chalkpack/core/math/angle';
import { angleMode } from '@chalkpack/schemas/records/math';
import type { ReactNode } from 'react';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { Screen } from '../../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../../hooks/store';
import { changeMathSettings, selectMathSettings } from '../../../state/math';
import { Expressions } from './Expressions';
import { Plane } from './Plane';
import { useGraph } from './useGraph';
import { ViewButtons } from './ViewButtons';

export function GraphScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { graphs, graphAngle } = useAppSelector(selectMathSettings);
  const graph = useGraph(graphs, graphAngle);
  return (
    <Screen
      title="Graph"
      actions={
        <ChoiceChip
          label="Angle mode"
          options={angleMode.options.map((mode) => ({
            value: mode,
            label: mode,
            detail: `Angles in ${ANGLE_UNITS[mode]}`,
          }))}
          value={graphAngle}
          onChange={(mode) => {
            dispatch(changeMathSettings({ graphAngle: mode }));
            graph.resetView();
          }}
        />
      }
    >
      <Plane graph={graph} />
      <Expressions
        texts={graphs}
        graph={graph}
        onChange={(texts) => dispatch(changeMathSettings({ graphs: texts }))}
      />
      <ViewButtons graph={graph} />
    </Screen>
  );
}
