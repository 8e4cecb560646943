import type { Attachment } from '@chalkpack/schemas/records/notes';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';

export const ATTACHMENT_KINDS = {
  image: { name: 'Picture', icon: 'image-outline', mimeType: 'image/*' },
  pdf: { name: 'PDF', icon: 'document-outline', mimeType: 'application/pdf' },
  text: { name: 'Text file', icon: 'document-text-outline', mimeType: 'text/plain' },
} as const;

interface AttachmentFile {
  uri: string;
  size: number;
  share: () => Promise<void>;
}

/** Undefined while it is being looked for, and null when it is not there. */
export function useAttachmentFile(attachment: Attachment): AttachmentFile | null | undefined {
  const { localPath, kind } = attachment;
  const { files, shareStoredFile } = useServices();
  const [file, setFile] = useState<AttachmentFile | null>();
  useEffect(() => {
    const share = (): Promise<void> => shareStoredFile(localPath, ATTACHMENT_KINDS[kind].mimeType);
    Promise.all([files.size(localPath), files.uri(localPath)]).then(
      ([size, uri]) => setFile(size === null ? null : { uri, size, share }),
      () => setFile(null),
    );
  }, [files, shareStoredFile, localPath, kind]);
  return file;
}
