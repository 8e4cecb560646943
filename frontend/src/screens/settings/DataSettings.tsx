import { plural } from '@chalkpack/core/text/amounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Group, Section } from '../../components/layout';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useRecords, useSetting } from '../../hooks/store';
import { changeSettings } from '../../state/settings';
import { BackupSettings } from '../backup/BackupSettings';

export function DataSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const keeping = useSetting('crashReports');
  const count = useRecords('crashReports').length;
  return (
    <>
      <BackupSettings />
      <Section title="If something breaks">
        <Group>
          <SwitchRow
            title="Crash reports"
            detail="Kept on this phone, for you to read or share."
            value={keeping}
            onChange={(crashReports) => dispatch(changeSettings({ crashReports }))}
          />
          {(keeping || count > 0) && (
            <Row
              title="Read reports"
              badge={count > 0 ? plural(count, 'report') : undefined}
              onPress={() => navigation.navigate('CrashReports')}
            />
          )}
        </Group>
      </Section>
    </>
  );
}
