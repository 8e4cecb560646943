import { newTask, timingOf, withTiming } from '@chalkpack/core/planner/times';
import {
  PLANNER_TITLE_LIMIT,
  plannerItem,
  type PlannerItem,
} from '@chalkpack/schemas/records/study';
import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { shallowEqual } from 'react-redux';
import { Button, IconButton } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Group } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useAppDispatch, useRecord } from '../../hooks/store';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { commit, put } from '../../state/records';
import { AlertPermission } from '../shared/AlertPermission';
import { SubjectChip } from '../shared/SubjectChip';
import { DeleteItemDialog, KIND_NAMES } from './DeleteItemDialog';
import { FieldRow } from './FieldRow';
import { ReminderRow } from './ReminderRow';
import { WhenFields } from './WhenFields';

const KINDS = [
  { value: 'task', label: 'Task' },
  { value: 'block', label: 'Study block' },
] as const;

/** Edits the item with this id, or makes a new one. */
export function PlannerItemScreen({ route }: StaticScreenProps<{ id?: string }>): ReactNode {
  const dispatch = useAppDispatch();
  const services = useServices();
  const stored = useRecord('plannerItems', route.params.id);
  const [first] = useState(() => stored ?? newTask(services.newId(), services.now()));
  const form = useForm({ resolver: zodResolver(plannerItem), defaultValues: first });
  const item = useWatch({ control: form.control }) as PlannerItem;
  // The chosen subject can be deleted in another tab while this form is open.
  const subjectId = useRecord('subjects', item.subjectId)?.id ?? null;
  const [deleting, setDeleting] = useState(false);
  const { question, leave } = useLeaveGuard(!shallowEqual(item, first));

  function change(next: PlannerItem): void {
    form.setValues(next);
    void form.trigger('end');
  }

  function changeKind(kind: PlannerItem['kind']): void {
    if (kind === item.kind) return;
    change(withTiming(item, kind === 'block' ? 'block' : 'time', services.now()));
  }

  const save = form.handleSubmit((valid) => {
    dispatch(commit(put('plannerItems', { ...valid, subjectId })));
    leave();
  });

  return (
    <Screen
      title={`${route.params.id ? 'Edit' : 'New'} ${KIND_NAMES[item.kind]}`}
      actions={
        stored && (
          <IconButton icon="trash-outline" label="Delete" onPress={() => setDeleting(true)} />
        )
      }
      footer={<Button label="Save" onPress={save} />}
    >
      <Segments label="Kind" options={KINDS} value={item.kind} onChange={changeKind} />
      <FormField
        control={form.control}
        name="title"
        label="Title"
        placeholder={item.kind === 'task' ? 'What is due?' : 'What will you study?'}
        limit={PLANNER_TITLE_LIMIT}
        growTo={4}
        blurOnSubmit
        autoFocus={!route.params.id}
      />
      <WhenFields item={item} endError={form.formState.errors.end?.message} onChange={change} />
      <Group>
        <FieldRow label="Subject">
          <SubjectChip
            subjectId={subjectId}
            none="No subject"
            onChange={(id) => change({ ...item, subjectId: id })}
          />
        </FieldRow>
        {timingOf(item) !== 'none' && <ReminderRow item={item} onChange={change} />}
      </Group>
      {item.reminder !== null && <AlertPermission without="Turn them on to get this reminder." />}
      {deleting && (
        <DeleteItemDialog item={first} onClose={() => setDeleting(false)} onDeleted={leave} />
      )}
      {question}
    </Screen>
  );
}
