import { readCode } from '@chalkpack/core/share/code';
import type { QrPayload } from '@chalkpack/schemas/qr';
import { useState } from 'react';

interface CodeReader {
  /** The first note or card seen. Later codes are ignored until `reset`. */
  found: QrPayload | null;
  /** A code was seen that is neither. */
  sawOther: boolean;
  read: (code: string) => void;
  reset: () => void;
}

export function useCodeReader(): CodeReader {
  const [found, setFound] = useState<QrPayload | null>(null);
  const [sawOther, setSawOther] = useState(false);
  return {
    found,
    sawOther,
    read(code) {
      const payload = readCode(code);
      setSawOther(payload === null);
      setFound((first) => first ?? payload);
    },
    reset() {
      setFound(null);
      setSawOther(false);
    },
  };
}
