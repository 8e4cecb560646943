import { plural } from '@chalkpack/core/text/amounts';
import { firstCharacters } from '@chalkpack/core/text/cut';
import { countCharacters } from '@chalkpack/schemas/text';
import type { ReactNode } from 'react';
import { Panel, Section } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ProgressPill } from '../../components/Progress';
import { Text } from '../../components/Text';

const ENDING_LENGTH = 120;

/** Shows how much of a long note a code holds, and where it stops. */
export function CutWarning({ body, kept }: { body: string; kept: string }): ReactNode {
  const [fitting, total] = [countCharacters(kept), countCharacters(body)];
  const skipped = firstCharacters(kept, Math.max(0, fitting - ENDING_LENGTH));
  return (
    <>
      <Notice
        kind="caution"
        message="This is too long for one QR code."
        detail={`Only the first ${fitting.toLocaleString('en-US')} of ${plural(total, 'character')} fit. Your own copy stays whole.`}
      />
      <ProgressPill label="How much fits" fraction={fitting / total} />
      <Section title="Your friend’s copy ends with">
        <Panel>
          <Text>…{kept.slice(skipped.length).trim()}</Text>
        </Panel>
      </Section>
    </>
  );
}
