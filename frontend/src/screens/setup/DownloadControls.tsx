import { describeTimeLeft } from '@chalkpack/core/install/timeLeft';
import { byteSize } from '@chalkpack/core/text/amounts';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Wrap } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ProgressPill } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector, useRecords } from '../../hooks/store';
import { checkPack, downloadPack, resumeDownloads } from '../../state/pack/install';
import type { PackPart } from './usePackOffer';

/** Whichever applies: the progress, a failure with Retry, or the button that starts a download. */
export function DownloadControls({
  parts,
  quiet,
}: {
  parts: PackPart[];
  quiet?: boolean;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { phase, doneBytes, totalBytes, secondsLeft, problem } = useAppSelector(
    (state) => state.download,
  );
  const unfinished = useRecords('packRequests').length > 0;
  const chosen = parts.filter((part) => part.chosen);
  const kind = quiet ? 'tonal' : 'primary';

  if (phase === 'downloading' || phase === 'unpacking') {
    return (
      <>
        <ProgressPill label="Knowledge pack" fraction={doneBytes / totalBytes} />
        <Wrap style={{ justifyContent: 'space-between' }}>
          <Text size="small" tone="soft">
            {phase === 'unpacking'
              ? 'Unpacking…'
              : `${byteSize(doneBytes)} of ${byteSize(totalBytes)}`}
          </Text>
          {secondsLeft !== null && (
            <Text size="small" tone="soft">
              {describeTimeLeft(secondsLeft)}
            </Text>
          )}
        </Wrap>
      </>
    );
  }
  if (problem) {
    return (
      <>
        <Notice kind="error" message={problem} />
        <Button
          kind={kind}
          label="Retry"
          onPress={() => void dispatch(unfinished ? resumeDownloads() : checkPack())}
        />
      </>
    );
  }
  if (phase === 'checking')
    return <Button disabled kind={kind} label="Connecting…" onPress={() => {}} />;
  return (
    chosen.length > 0 && (
      <Button
        kind={kind}
        icon="download-outline"
        label={`Download ${byteSize(chosen.reduce((sum, part) => sum + part.size, 0))}`}
        onPress={() => void dispatch(downloadPack(chosen.map((part) => part.name)))}
      />
    )
  );
}
