import { reminderAlert, reminderChoices } from '@chalkpack/core/planner/reminders';
import type { PlannerItem } from '@chalkpack/schemas/records/study';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { ChoiceDialog } from '../../components/Dialog';
import { useServices } from '../../hooks/useServices';
import { FieldRow } from './FieldRow';

const NO_REMINDER = { value: null, label: 'No reminder' };

interface Props {
  item: PlannerItem;
  onChange: (item: PlannerItem) => void;
}

export function ReminderRow({ item, onChange }: Props): ReactNode {
  const services = useServices();
  const [open, setOpen] = useState(false);
  const choices = [NO_REMINDER, ...reminderChoices(item)];
  const chosen = choices.find(({ value }) => value === item.reminder) ?? NO_REMINDER;
  const alert = reminderAlert(item);
  const passed = alert !== null && alert.at <= services.now();
  return (
    <FieldRow
      label="Reminder"
      error={passed ? 'That time has passed, so this reminder will not ring.' : undefined}
    >
      <Chip
        label={chosen.label}
        aria-label={`Reminder: ${chosen.label}`}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title="Remind me"
          onClose={() => setOpen(false)}
          choices={choices.map((choice) => ({
            title: choice.label,
            selected: choice === chosen,
            onPress: () => onChange({ ...item, reminder: choice.value }),
          }))}
        />
      )}
    </FieldRow>
  );
}
