import type { PackFileName } from '@chalkpack/schemas/manifest';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DeleteDialog } from '../../components/Dialog';
import { Group, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector, useRecords, useSetting } from '../../hooks/store';
import { usePack } from '../../hooks/usePack';
import { checkPack, downloadPack, pauseDownloads, removePackFile } from '../../state/pack/install';
import { DownloadControls } from './DownloadControls';
import { PackParts, PARTS } from './PackParts';
import { usePackOffer } from './usePackOffer';

/** With a pack installed, this reaches the server only when asked to. */
export function PackScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const offer = usePackOffer();
  const version = useSetting('packVersion');
  const missing = usePack().status === 'missing';
  const idle = useAppSelector((state) => state.download.phase === 'idle');
  const checked = useAppSelector(({ download }) => !!download.manifest && !download.problem);
  const unfinished = useRecords('packRequests').length > 0;
  const extras = useRecords('packFiles').filter(({ id }) => id !== 'library.db');
  const [removing, setRemoving] = useState<PackFileName>();

  useEffect(() => {
    if (missing) void dispatch(checkPack());
  }, [dispatch, missing]);

  return (
    <Screen title="Knowledge pack">
      <Text tone="soft">
        {missing
          ? 'Download it one time. After that, Ask, Library and Words work with no internet.'
          : `Version ${version}`}
      </Text>
      <PackParts {...offer} />
      <DownloadControls parts={offer.parts} />
      {unfinished && (
        <Button kind="plain" label="Stop for now" onPress={() => dispatch(pauseDownloads())} />
      )}

      {idle && checked && offer.parts.every(({ state }) => state === 'ready') && (
        <Notice
          kind="good"
          message="You have the newest pack."
          actions={[{ label: 'Done', onPress: () => navigation.goBack() }]}
        />
      )}
      {!missing && (
        <Section title="Manage">
          <Group>
            <Row
              title="Check for updates and extras"
              disabled={!idle}
              onPress={() => dispatch(checkPack())}
            />
            <Row
              title="Re-download the library"
              disabled={!idle}
              onPress={() => dispatch(downloadPack(['library.db']))}
            />
            {extras.map(({ id }) => (
              <Row
                key={id}
                tone="bad"
                title={`Remove ${PARTS[id].title.toLowerCase()}`}
                disabled={!idle}
                onPress={() => setRemoving(id)}
              />
            ))}
          </Group>
        </Section>
      )}
      {removing && (
        <DeleteDialog
          title={`Remove ${PARTS[removing].title.toLowerCase()}?`}
          message="This frees space. You will need the internet to get it back."
          label="Remove"
          onClose={() => setRemoving(undefined)}
          onDelete={() => void dispatch(removePackFile(removing))}
        />
      )}
    </Screen>
  );
}
