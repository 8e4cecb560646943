import type { ReactNode } from 'react';
import { ChoiceChip } from '../../components/ChoiceChip';

interface Props<Value> {
  label: string;
  /** What choosing nothing is called. */
  none: string;
  options: readonly Value[];
  nameOf?: (value: Value) => string;
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function PickerChip<Value extends string>(props: Props<Value>): ReactNode {
  const { none, options, nameOf = String, ...chip } = props;
  const named = options.map((value) => ({ value, label: nameOf(value) }));
  return <ChoiceChip {...chip} options={[{ value: null, label: none }, ...named]} />;
}
