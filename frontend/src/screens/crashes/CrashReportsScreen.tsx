import { plural } from '@chalkpack/core/text/amounts';
import { clockTime, dayHeading } from '@chalkpack/core/text/days';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { DeleteDialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useRecords } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { commit, remove } from '../../state/records';

export function CrashReportsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const now = useServices().now();
  const reports = useRecords('crashReports');
  const ids = reports.map(({ id }) => id);
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen
      title="Crash reports"
      scroll={false}
      actions={
        ids.length > 0 && (
          <IconButton icon="trash-outline" label="Delete all" onPress={() => setDeleting(true)} />
        )
      }
    >
      <List
        items={reports.toReversed()}
        keyOf={({ id }) => id}
        row={(report) => (
          <Row
            title={`${dayHeading(new Date(report.createdAt), now)}, ${clockTime(report.createdAt)}`}
            detail={[report.errorName, report.screen].filter(Boolean).join(' · ')}
            onPress={() => navigation.navigate('CrashReport', { report })}
          />
        )}
        empty={
          <EmptyState
            emoji="🌤️"
            title="No crash reports"
            detail="If Chalkpack breaks, you can read about it here and choose to share it."
          />
        }
      />
      {deleting && (
        <DeleteDialog
          title="Delete all reports?"
          message={`${plural(ids.length, 'crash report')} will be deleted.`}
          onClose={() => setDeleting(false)}
          onDelete={() => dispatch(commit(remove('crashReports', ids)))}
        />
      )}
    </Screen>
  );
}
