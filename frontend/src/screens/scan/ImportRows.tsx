import type { IncomingFile } from '@chalkpack/core/scan/intake';
import { PAGE_LIMIT } from '@chalkpack/core/scan/pdf';
import type { ReactNode } from 'react';
import { Glyph } from '../../components/Icon';
import { Group } from '../../components/layout';
import { Row } from '../../components/Row';
import { useServices } from '../../hooks/useServices';

export function ImportRows({
  onPick,
  busy,
}: {
  busy: boolean;
  onPick: (file: IncomingFile | null) => Promise<void>;
}): ReactNode {
  const services = useServices();
  return (
    <Group>
      <Row
        title="Choose a photo"
        detail="From your photo library"
        leading={<Glyph icon="images-outline" ground="mint" />}
        disabled={busy}
        onPress={() => services.pickPhoto().then(onPick)}
      />
      <Row
        title="Choose a file"
        detail={`Text, or a PDF of up to ${PAGE_LIMIT} pages`}
        leading={<Glyph icon="document-text-outline" ground="lilac" />}
        disabled={busy}
        onPress={() => services.pickFile().then(onPick)}
      />
    </Group>
  );
}
