import { readProgram } from '@chalkpack/core/math/programs/readProgram';
import { calcProgram, PROGRAM_NAME_LIMIT, type CalcProgram } from '@chalkpack/schemas/records/math';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { Button, IconButton } from '../../../components/Button';
import { DeleteDialog } from '../../../components/Dialog';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { showToast } from '../../../components/toast';
import { useAppDispatch, useRecord } from '../../../hooks/store';
import { useServices } from '../../../hooks/useServices';
import { deleteProgram, saveProgram } from '../../../state/math';
import { CodeEditor } from './CodeEditor';
import { HelpDialog } from './HelpDialog';

type Draft = Pick<CalcProgram, 'name' | 'body'>;

const BLANK: Draft = { name: 'My program', body: '' };
/** Long enough that a line is not called wrong while it is still being typed. */
const CHECK_AFTER_MS = 1500;

/** A new program, or one started from an example, is saved from its first change on. */
export function ProgramScreen({
  route: { params },
}: StaticScreenProps<{ id?: string; start?: Draft }>): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const services = useServices();
  const [id] = useState(() => params.id ?? services.newId());
  const saved = useRecord('calcPrograms', id);
  const { name, body } = saved ?? params.start ?? BLANK;
  const [typedName, setTypedName] = useState(name);
  const [dialog, setDialog] = useState<'help' | 'delete' | null>(null);
  const [checkedBody, check] = useDebounce(body, CHECK_AFTER_MS);
  const reading = useMemo(() => readProgram(checkedBody), [checkedBody]);
  const mistake = reading.kind === 'error' && checkedBody === body ? reading : null;

  function rename(text: string): void {
    setTypedName(text);
    if (calcProgram.shape.name.safeParse(text).success)
      dispatch(saveProgram({ id, name: text, body }));
  }

  function rewrite(text: string): void {
    if (calcProgram.shape.body.safeParse(text).success)
      dispatch(saveProgram({ id, name, body: text }));
    else showToast('That is too much text for one program.');
  }

  function run(): void {
    check.flush();
    if (readProgram(body).kind === 'program') navigation.navigate('ProgramRun', { name, body });
  }

  return (
    <Screen
      title="Program"
      actions={
        <>
          {saved && (
            <IconButton
              icon="trash-outline"
              label="Delete program"
              onPress={() => setDialog('delete')}
            />
          )}
          <IconButton icon="help-circle-outline" label="Help" onPress={() => setDialog('help')} />
        </>
      }
      footer={
        <>
          {mistake && (
            <Text role="alert" size="small" tone="bad">
              {mistake.message}
            </Text>
          )}
          <Button icon="play" label="Run" disabled={body.trim() === ''} onPress={run} />
        </>
      }
    >
      <TextField
        label="Name"
        value={typedName}
        limit={PROGRAM_NAME_LIMIT}
        error={calcProgram.shape.name.safeParse(typedName).error?.issues[0]?.message}
        onChangeText={rename}
      />
      <CodeEditor body={body} wrongLine={mistake?.line} onChange={rewrite} />
      {dialog === 'help' && <HelpDialog onClose={() => setDialog(null)} />}
      {dialog === 'delete' && (
        <DeleteDialog
          title="Delete this program?"
          message={`“${name}” will be gone for good.`}
          onClose={() => setDialog(null)}
          onDelete={() => {
            navigation.goBack();
            dispatch(deleteProgram(id));
          }}
        />
      )}
    </Screen>
  );
}
