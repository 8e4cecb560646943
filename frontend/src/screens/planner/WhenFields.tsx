import { momentOf, startingAt, timingOf, withTiming } from '@chalkpack/core/planner/times';
import { dayOf } from '@chalkpack/core/text/days';
import type { PlannerItem } from '@chalkpack/schemas/records/study';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactNode } from 'react';
import { Group, Section } from '../../components/layout';
import { Segments } from '../../components/Segments';
import { useServices } from '../../hooks/useServices';
import { FieldRow } from './FieldRow';

const TIMINGS = [
  { value: 'day', label: 'On a day' },
  { value: 'time', label: 'At a time' },
  { value: 'none', label: 'No date' },
] as const;

interface Props {
  item: PlannerItem;
  endError?: string;
  onChange: (item: PlannerItem) => void;
}

export function WhenFields({ item, endError, onChange }: Props): ReactNode {
  const services = useServices();
  const timing = timingOf(item);
  const moment = momentOf(item)!;
  return (
    <Section title="When">
      {timing !== 'block' && (
        <Segments
          label="When it is due"
          options={TIMINGS}
          value={timing}
          onChange={(next) => onChange(withTiming(item, next, services.now()))}
        />
      )}
      <Group>
        {timing === 'day' && (
          <MomentRow
            label="Due"
            modes={['date']}
            value={moment}
            onChange={(day) => onChange({ ...item, dueDay: dayOf(day) })}
          />
        )}
        {timing === 'time' && (
          <MomentRow
            label="Due"
            value={moment}
            onChange={(due) => onChange({ ...item, due: due.toISOString() })}
          />
        )}
        {timing === 'block' && (
          <MomentRow
            label="Start"
            value={moment}
            onChange={(start) => onChange(startingAt(item, start))}
          />
        )}
        {timing === 'block' && (
          <MomentRow
            label="End"
            value={new Date(item.end!)}
            error={endError}
            onChange={(end) => onChange({ ...item, end: end.toISOString() })}
          />
        )}
      </Group>
    </Section>
  );
}

interface MomentProps {
  label: string;
  modes?: readonly ('date' | 'time')[];
  value: Date;
  error?: string;
  onChange: (value: Date) => void;
}

function MomentRow({ modes = ['date', 'time'], value, onChange, ...row }: MomentProps): ReactNode {
  const { DateTimeInput } = useServices();
  return (
    <FieldRow {...row}>
      {modes.map((mode) => (
        <DateTimeInput
          key={mode}
          mode={mode}
          label={`${row.label} ${mode}`}
          value={value}
          onChange={(picked) => onChange(startOfMinute(picked))}
        />
      ))}
    </FieldRow>
  );
}
