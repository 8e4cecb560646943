import { plural } from '@chalkpack/core/text/amounts';
import { TEXT_SCALE } from '@chalkpack/schemas/records/settings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Glyph } from '../../components/Icon';
import { Group, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Stepper } from '../../components/Stepper';
import { useAppDispatch, useAppSelector, useSetting } from '../../hooks/store';
import { usePack } from '../../hooks/usePack';
import { useServices } from '../../hooks/useServices';
import { changeSettings } from '../../state/settings';
import { exportRecords } from '../recovery/exportRecords';
import { BandPicker } from '../shared/BandPicker';
import { AnswerSettings } from './AnswerSettings';
import { DataSettings } from './DataSettings';

const THEMES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Screen title="Settings">
      <SetAsideNotice />
      <Section title="Look">
        <Segments
          label="Theme"
          options={THEMES}
          value={useSetting('theme')}
          onChange={(theme) => dispatch(changeSettings({ theme }))}
        />
        <Group>
          <Stepper
            label="Text size"
            value={Math.round(useSetting('textScale') * 100)}
            min={TEXT_SCALE.min * 100}
            max={TEXT_SCALE.max * 100}
            step={5}
            format={(percent) => `${percent}%`}
            onChange={(percent) => dispatch(changeSettings({ textScale: percent / 100 }))}
          />
        </Group>
      </Section>
      <Section title="Your grade">
        <BandPicker />
      </Section>
      <Section title="Offline">
        <Group>
          <PackRow />
        </Group>
      </Section>
      <AnswerSettings />
      <DataSettings />
    </Screen>
  );
}

function PackRow(): ReactNode {
  const navigation = useNavigation();
  const installed = `Installed · version ${useSetting('packVersion')}`;
  const busy = useAppSelector((state) => state.download.file !== null);
  const status = {
    ready: installed,
    opening: installed,
    missing: 'Not installed',
    damaged: 'Damaged',
  }[usePack().status];
  return (
    <Row
      title="Knowledge pack"
      detail={busy ? 'Downloading…' : status}
      leading={<Glyph icon="download-outline" ground="sky" />}
      onPress={() => navigation.navigate('Pack')}
    />
  );
}

function SetAsideNotice(): ReactNode {
  const services = useServices();
  const count = useAppSelector((state) => state.saving.setAside);
  if (count === 0) return null;
  return (
    <Notice
      kind="caution"
      message={`${plural(count, 'saved item')} could not be read.`}
      detail="Nothing was deleted. You can export a copy for someone who can help."
      actions={[{ label: 'Export what is saved', onPress: () => exportRecords(services) }]}
    />
  );
}
