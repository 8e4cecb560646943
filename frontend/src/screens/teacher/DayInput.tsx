import { dayOf } from '@chalkpack/core/text/days';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useServices } from '../../hooks/useServices';

interface Props {
  label: string;
  day: string;
  onChange: (day: string) => void;
}

/** The system's date picker, for a calendar date. */
export function DayInput({ label, day, onChange }: Props): ReactNode {
  const { DateTimeInput } = useServices();
  return (
    <DateTimeInput
      mode="date"
      label={label}
      value={parseISO(day)}
      onChange={(date) => onChange(dayOf(date))}
    />
  );
}
