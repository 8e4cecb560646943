import { explain } from '@chalkpack/core/refusal';
import type { Entry } from '@chalkpack/core/roster/entries';
import { suggestLayout, UnknownHeaders, type Layout } from '@chalkpack/core/roster/layout';
import { checkFileSize } from '@chalkpack/core/roster/limits';
import { addAnyway, planImport, type ImportPlan } from '@chalkpack/core/roster/plan';
import { readTable } from '@chalkpack/core/roster/readTable';
import type { Table } from '@chalkpack/core/roster/table';
import { useState } from 'react';
import { useAppDispatch } from '../../../hooks/store';
import { useServices } from '../../../hooks/useServices';
import { addStudents } from '../../../state/teacher/students';
import { useStudents } from '../hooks';

type Step =
  | { at: 'start' | 'reading' }
  | { at: 'refused'; message: string; table?: Table }
  | { at: 'columns'; table: Table; layout: Layout }
  | { at: 'preview' | 'done'; plan: ImportPlan };

export interface RosterImport {
  step: Step;
  fileName: string;
  chooseFile(): Promise<void>;
  pickColumns(table: Table, layout?: Layout): void;
  preview(table: Table, layout: Layout): void;
  addNamesake(entry: Entry): void;
  confirm(plan: ImportPlan): void;
}

/** The steps of an import. Nothing reaches the class before `confirm`. */
export function useRosterImport(classId: string): RosterImport {
  const dispatch = useAppDispatch();
  const services = useServices();
  const enrolled = useStudents(classId);
  const [step, setStep] = useState<Step>({ at: 'start' });
  const [fileName, setFileName] = useState('');

  function refuse(error: unknown): void {
    const table = error instanceof UnknownHeaders ? error.table : undefined;
    setStep({ at: 'refused', message: explain(error), table });
  }

  function preview(table: Table, layout?: Layout): void {
    try {
      setStep({ at: 'preview', plan: planImport(table, enrolled, layout) });
    } catch (error) {
      refuse(error);
    }
  }

  return {
    step,
    fileName,
    preview,
    async chooseFile() {
      const file = await services.pickFile();
      if (!file) return;
      setFileName(file.name);
      setStep({ at: 'reading' });
      try {
        checkFileSize(file.size);
        preview(readTable(await file.read()));
      } catch (error) {
        refuse(error);
      }
    },
    pickColumns: (table, layout = suggestLayout(table)) =>
      setStep({ at: 'columns', table, layout }),
    addNamesake(entry) {
      if (!('plan' in step)) return;
      if (step.at === 'done') dispatch(addStudents(classId, [entry]));
      setStep({ ...step, plan: addAnyway(step.plan, entry) });
    },
    confirm(plan) {
      dispatch(addStudents(classId, plan.added));
      setStep({ at: 'done', plan });
    },
  };
}
