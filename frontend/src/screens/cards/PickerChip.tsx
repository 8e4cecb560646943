import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { ChoiceDialog } from '../../components/Dialog';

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
  const { label, none, options, nameOf = String, value, onChange } = props;
  const [open, setOpen] = useState(false);
  const titleOf = (option: Value | null): string => (option === null ? none : nameOf(option));
  return (
    <>
      <Chip
        label={titleOf(value)}
        aria-label={`${label}: ${titleOf(value)}`}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title={label}
          onClose={() => setOpen(false)}
          choices={[null, ...options].map((option) => ({
            title: titleOf(option),
            selected: option === value,
            onPress: () => onChange(option),
          }))}
        />
      )}
    </>
  );
}
