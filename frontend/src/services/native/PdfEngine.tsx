'use dom';

import { fromBase64 } from '@exodus/bytes/base64.js';
import type { DOMProps } from 'expo/dom';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
// A page loaded from a file cannot start a worker. With this import, pdf.js needs none.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { serveOverBridge, type PdfBridge } from '../pdf/bridge';
import { pagesOf } from '../pdf/pages';

interface Props extends PdfBridge {
  /** One of the files that pdf.js loads on demand, in base64. */
  readDecoder: (name: string) => Promise<string>;
  dom?: DOMProps;
}

/** Runs pdf.js in a web view, since Hermes has no canvas. It draws nothing. */
export default function PdfEngine({ readPiece, exchange, readDecoder }: Props): null {
  const serve = useLatestCallback(() => {
    const BinaryDataFactory = factoryOf(readDecoder);
    return serveOverBridge({ readPiece, exchange }, (data) =>
      pagesOf(getDocument({ data, BinaryDataFactory, isEvalSupported: false })),
    );
  });
  useEffect(() => void serve(), [serve]);
  return null;
}

/** On iOS the page may not fetch files, so the app reads them for it. */
function factoryOf(readDecoder: Props['readDecoder']): object {
  return class {
    async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
      return fromBase64(await readDecoder(filename));
    }
  };
}
