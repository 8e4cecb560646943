import { reminderAlert, reminderChoices } from '@chalkpack/core/planner/reminders';
import type { PlannerItem } from '@chalkpack/schemas/records/study';
import type { ReactNode } from 'react';
import { ChoiceChip } from '../../components/ChoiceChip';
import { useServices } from '../../hooks/useServices';
import { FieldRow } from './FieldRow';

const NO_REMINDER = { value: null, label: 'No reminder' };

interface Props {
  item: PlannerItem;
  onChange: (item: PlannerItem) => void;
}

export function ReminderRow({ item, onChange }: Props): ReactNode {
  const services = useServices();
  const alert = reminderAlert(item);
  const passed = alert !== null && alert.at <= services.now();
  return (
    <FieldRow
      label="Reminder"
      error={passed ? 'That time has passed, so this reminder will not ring.' : undefined}
    >
      <ChoiceChip
        label="Reminder"
        title="Remind me"
        options={[NO_REMINDER, ...reminderChoices(item)]}
        value={item.reminder}
        onChange={(reminder) => onChange({ ...item, reminder })}
      />
    </FieldRow>
  );
}
