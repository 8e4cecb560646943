import { ANGLE_UNITS } from '@chalkpack/core/math/angle';
import { angleMode } from '@chalkpack/schemas/records/math';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../../components/Chip';
import { ChoiceDialog } from '../../../components/Dialog';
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
  const [choosing, setChoosing] = useState(false);
  return (
    <Screen
      title="Graph"
      actions={
        <Chip
          label={graphAngle}
          icon="chevron-down"
          aria-label={`Angle mode: ${graphAngle}`}
          onPress={() => setChoosing(true)}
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
      {choosing && (
        <ChoiceDialog
          title="Angle mode"
          onClose={() => setChoosing(false)}
          choices={angleMode.options.map((mode) => ({
            title: mode,
            detail: `Angles in ${ANGLE_UNITS[mode]}`,
            selected: mode === graphAngle,
            onPress: () => {
              dispatch(changeMathSettings({ graphAngle: mode }));
              graph.resetView();
            },
          }))}
        />
      )}
    </Screen>
  );
}
