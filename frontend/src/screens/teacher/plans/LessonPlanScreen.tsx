import { itemsIn } from '@chalkpack/core/classroom/lessonPlans';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Wrap } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useAppDispatch, useRecord } from '../../../hooks/store';
import { saveLessonPlan } from '../../../state/teacher/lessonPlans';
import { DayInput } from '../DayInput';
import { useClassTitle, useToday, type ClassScreenProps } from '../hooks';
import { PlanActions } from './PlanActions';

const PARTS = [
  { name: 'objectives', label: 'Objectives', placeholder: 'One objective on each line' },
  { name: 'activities', label: 'Activities', placeholder: 'One activity on each line' },
  { name: 'homework', label: 'Homework', placeholder: 'What is due, and when?' },
] as const;

const MOST_LINES_SHOWN = 40;

/** `id` may be new: the plan is stored once something is typed. */
export function LessonPlanScreen({ route }: ClassScreenProps<{ id: string }>): ReactNode {
  const { classId, id } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const plan = useRecord('lessonPlans', id);
  const today = useToday();
  // The lists are kept as typed here, since storing them drops blank lines.
  const [draft, setDraft] = useState({
    title: plan?.title ?? '',
    date: plan?.date ?? null,
    objectives: plan?.objectives.join('\n') ?? '',
    activities: plan?.activities.join('\n') ?? '',
    homework: plan?.homework ?? '',
  });

  function change(changes: Partial<typeof draft>): void {
    const next = { ...draft, ...changes };
    const lists = { objectives: itemsIn(next.objectives), activities: itemsIn(next.activities) };
    setDraft(next);
    dispatch(saveLessonPlan({ ...next, ...lists, id, classId }));
  }

  return (
    <Screen
      title="Lesson plan"
      subtitle={useClassTitle(classId)}
      actions={<Button kind="plain" label="Done" onPress={() => navigation.goBack()} />}
    >
      <TextField
        label="Title"
        placeholder="What is the lesson about?"
        growTo={3}
        blurOnSubmit
        autoFocus={!plan}
        value={draft.title}
        onChangeText={(title) => change({ title })}
      />
      <Wrap>
        {draft.date ? (
          <>
            <DayInput label="Lesson date" day={draft.date} onChange={(date) => change({ date })} />
            <IconButton
              kind="grey"
              icon="close"
              label="Remove the date"
              onPress={() => change({ date: null })}
            />
          </>
        ) : (
          <Chip
            label="Add a date"
            icon="calendar-outline"
            onPress={() => change({ date: today })}
          />
        )}
        <Text size="small" tone="soft" style={styles.hint}>
          Saves as you type
        </Text>
      </Wrap>
      {PARTS.map(({ name, ...field }) => (
        <TextField
          key={name}
          {...field}
          growTo={MOST_LINES_SHOWN}
          value={draft[name]}
          onChangeText={(text) => change({ [name]: text })}
        />
      ))}
      {plan && <PlanActions plan={plan} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { marginLeft: 'auto' } });
