import { inTeachingOrder, periodOf, planTitle } from '@chalkpack/core/classroom/lessonPlans';
import { plural } from '@chalkpack/core/text/amounts';
import { dayLabel } from '@chalkpack/core/text/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Section } from '../../../components/layout';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useAppSelector } from '../../../hooks/store';
import { useServices } from '../../../hooks/useServices';
import { selectLessonPlans } from '../../../state/teacher/selectors';
import { useClassTitle, useToday, type ClassScreenProps } from '../hooks';

export function LessonPlansScreen({ route }: ClassScreenProps): ReactNode {
  const { classId } = route.params;
  const { navigate } = useNavigation();
  const { newId } = useServices();
  const today = useToday();
  const plans = useAppSelector((state) => selectLessonPlans(state, classId));
  const open = (id: string): void => navigate('LessonPlan', { classId, id });
  const add = { label: 'Add a lesson plan', onPress: () => open(newId()) };
  return (
    <Screen
      title="Lesson plans"
      subtitle={useClassTitle(classId)}
      scroll={false}
      add={plans.length > 0 ? add : undefined}
    >
      <List
        items={inTeachingOrder(plans, today)}
        keyOf={({ id }) => id}
        sections={{
          keyOf: (plan) => periodOf(plan, today),
          heading: (first) => <Section title={periodOf(first, today)} />,
        }}
        row={(plan) => (
          <Row
            title={planTitle(plan)}
            detail={
              plan.date
                ? dayLabel(plan.date)
                : plural(plan.activities.length, 'activity', 'activities')
            }
            badge={plan.date === today ? 'Today' : undefined}
            onPress={() => open(plan.id)}
          />
        )}
        empty={
          <EmptyState
            emoji="📝"
            title="No lesson plans yet"
            detail="Write down a lesson’s objectives, activities and homework."
            action={add}
          />
        }
      />
    </Screen>
  );
}
