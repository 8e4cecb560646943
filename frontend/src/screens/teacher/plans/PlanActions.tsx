import { planBody, planText, planTitle } from '@chalkpack/core/classroom/lessonPlans';
import { classTitle } from '@chalkpack/core/classroom/names';
import type { LessonPlan } from '@chalkpack/schemas/records/teacher';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ChoiceDialog, DeleteDialog } from '../../../components/Dialog';
import { Glyph } from '../../../components/Icon';
import { Group, Section } from '../../../components/layout';
import { Row } from '../../../components/Row';
import { showToast } from '../../../components/toast';
import { useAppDispatch, useRecords } from '../../../hooks/store';
import { useServices } from '../../../hooks/useServices';
import { copyLessonPlan, deleteLessonPlan } from '../../../state/teacher/lessonPlans';

export function PlanActions({ plan }: { plan: LessonPlan }): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { shareText } = useServices();
  const otherClasses = useRecords('classes').filter(({ id }) => id !== plan.classId);
  const [dialog, setDialog] = useState<'copy' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  return (
    <Section title="This plan">
      <Group>
        <Row
          title="Share as text"
          leading={<Glyph icon="share-outline" ground="sky" />}
          onPress={() => shareText(planText(plan))}
        />
        <Row
          title="Share as QR"
          leading={<Glyph icon="qr-code-outline" ground="lilac" />}
          onPress={() =>
            navigation.navigate('ShareQr', { title: planTitle(plan), body: planBody(plan) })
          }
        />
        {otherClasses.length > 0 && (
          <Row
            title="Copy to another class"
            leading={<Glyph icon="copy-outline" ground="mint" />}
            onPress={() => setDialog('copy')}
          />
        )}
        <Row
          title="Delete plan"
          tone="bad"
          leading={<Glyph icon="trash-outline" ground="rose" />}
          onPress={() => setDialog('delete')}
        />
      </Group>
      {dialog === 'copy' && (
        <ChoiceDialog
          title="Copy to which class?"
          onClose={close}
          choices={otherClasses.map((other) => ({
            title: classTitle(other),
            onPress() {
              dispatch(copyLessonPlan(plan, other.id));
              showToast(`Copied to ${classTitle(other)}`);
            },
          }))}
        />
      )}
      {dialog === 'delete' && (
        <DeleteDialog
          title={`Delete “${planTitle(plan)}”?`}
          message="Its objectives, activities and homework go too. Copies in other classes stay."
          onClose={close}
          onDelete={() => {
            navigation.goBack();
            dispatch(deleteLessonPlan(plan.id));
          }}
        />
      )}
    </Section>
  );
}
