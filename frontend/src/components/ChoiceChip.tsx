import { useState, type ReactNode } from 'react';
import { Chip } from './Chip';
import { ChoiceDialog, type Choice } from './Dialog';

interface Props<Value> {
  /** What is being chosen. */
  label: string;
  /** The list's heading, where the label would not do. */
  title?: string;
  /** The first stands in for a `value` that is not among them. */
  options: readonly ({ value: Value; label: string } & Pick<Choice, 'detail' | 'leading'>)[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows what is chosen, and opens the list to choose another. */
export function ChoiceChip<Value>(props: Props<Value>): ReactNode {
  const { label, title = label, options, value, onChange } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value) ?? options[0]!;
  return (
    <>
      <Chip
        label={chosen.label}
        aria-label={`${label}: ${chosen.label}`}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title={title}
          onClose={() => setOpen(false)}
          choices={options.map((option) => ({
            title: option.label,
            detail: option.detail,
            leading: option.leading,
            selected: option === chosen,
            onPress: () => onChange(option.value),
          }))}
        />
      )}
    </>
  );
}
