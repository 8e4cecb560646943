import { summarize, type ImportPlan } from '@chalkpack/core/roster/plan';
import { plural } from '@chalkpack/core/text/amounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { DoubleTapShield } from '../../../components/DoubleTapShield';
import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Progress';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import type { OnPress } from '../../../components/Touchable';
import { useClassTitle, type ClassScreenProps } from '../hooks';
import { ColumnPicker } from './ColumnPicker';
import { PlanRows } from './PlanRows';
import { RosterExample } from './RosterExample';
import { useRosterImport, type RosterImport } from './useRosterImport';

export function RosterImportScreen({ route }: ClassScreenProps): ReactNode {
  const { classId } = route.params;
  const navigation = useNavigation();
  const roster = useRosterImport(classId);
  const { step } = roster;

  function confirm(plan: ImportPlan): void {
    roster.confirm(plan);
    if (plan.skipped.length === 0) finish(plan);
  }

  function finish(plan: ImportPlan): void {
    showToast(summarize(plan));
    navigation.goBack();
  }

  function mainAction(): { label: string; onPress: OnPress } {
    if (step.at === 'reading') return { label: 'Reading the file…', onPress: () => {} };
    if (step.at === 'done') return { label: 'Done', onPress: () => finish(step.plan) };
    if (step.at === 'refused' && step.table) {
      const { table } = step;
      return { label: 'Pick the columns', onPress: () => roster.pickColumns(table) };
    }
    if (step.at === 'columns') {
      return { label: 'Preview', onPress: () => roster.preview(step.table, step.layout) };
    }
    if (step.at === 'preview' && step.plan.added.length > 0) {
      return {
        label: `Add ${plural(step.plan.added.length, 'student')}`,
        onPress: () => confirm(step.plan),
      };
    }
    return {
      label: step.at === 'start' ? 'Choose a file' : 'Choose another file',
      onPress: roster.chooseFile,
    };
  }

  return (
    <Screen
      title="Import a roster"
      subtitle={useClassTitle(classId)}
      scroll={!('plan' in step)}
      footer={
        <>
          <Button {...mainAction()} disabled={step.at === 'reading'} />
          <DoubleTapShield key={step.at} />
        </>
      }
    >
      <StepContent {...roster} />
    </Screen>
  );
}

function StepContent({ step, fileName, ...roster }: RosterImport): ReactNode {
  const another = [{ label: 'Choose another file', onPress: roster.chooseFile }];
  switch (step.at) {
    case 'start':
      return <RosterExample />;
    case 'reading':
      return <Placeholder label="Reading the file" />;
    case 'refused': {
      const { message, table } = step;
      return (
        <>
          <Notice
            kind={table ? 'caution' : 'error'}
            message={table ? 'Which columns hold the names?' : `Nothing was added from ${fileName}`}
            detail={message}
            actions={table && another}
          />
          <RosterExample />
        </>
      );
    }
    case 'columns':
      return (
        <ColumnPicker {...step} onChange={(layout) => roster.pickColumns(step.table, layout)} />
      );
    case 'preview': {
      const { added, skipped } = step.plan;
      const header =
        added.length > 0 ? (
          <Notice
            message={`${added.length} to add, ${skipped.length} to skip`}
            detail={`A preview of ${fileName}. Nothing is added yet.`}
            actions={another}
          />
        ) : (
          <Notice
            kind="caution"
            message={summarize(step.plan)}
            detail={`There is nobody new in ${fileName}.`}
          />
        );
      return (
        <PlanRows key="preview" header={header} {...step.plan} onAddAnyway={roster.addNamesake} />
      );
    }
    case 'done':
      return (
        <PlanRows
          key="done"
          header={<Notice kind="good" message={summarize(step.plan)} />}
          added={[]}
          skipped={step.plan.skipped}
          onAddAnyway={roster.addNamesake}
        />
      );
  }
}
