import { GRID_TOP, RANGE_TOPS, statOf, type Drill } from '@chalkpack/core/practice/facts';
import { accuracyOf } from '@chalkpack/core/practice/progress';
import { OPERATIONS } from '@chalkpack/schemas/records/practice';
import type { ReactNode } from 'react';
import { Segments } from '../../components/Segments';
import { FigureTile, Tiles } from '../../components/Tile';
import { useRecords } from '../../hooks/store';
import type { SetupProps } from '../activity';
import { OperationKeys } from '../parts/OperationKeys';
import { FactGrid } from './FactGrid';

export function DrillSetup({ options, onChange }: SetupProps<Drill>): ReactNode {
  const stat = statOf(useRecords('flashcardStats'), options.op);
  return (
    <>
      <OperationKeys
        operations={OPERATIONS}
        value={options.op}
        onChange={(op) => onChange({ ...options, op })}
      />
      <Segments
        label="Range"
        options={RANGE_TOPS.map((top) => ({ value: top, label: `0–${top}` }))}
        value={options.top}
        onChange={(top) => onChange({ ...options, top })}
      />
      <Tiles>
        <FigureTile ground="peach" label="Best streak" figure={stat.bestStreak} />
        <FigureTile ground="mint" label="Accuracy" figure={accuracyOf(stat)} />
      </Tiles>
      {options.top === GRID_TOP && <FactGrid stat={stat} />}
    </>
  );
}
