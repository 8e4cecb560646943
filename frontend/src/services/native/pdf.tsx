import { Refusal } from '@chalkpack/core/refusal';
import type { OpenPdf } from '@chalkpack/core/scan/pdf';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import jbig2 from 'pdfjs-dist/wasm/jbig2.wasm';
import openjpeg from 'pdfjs-dist/wasm/openjpeg.wasm';
import {
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { askOverBridge } from '../pdf/bridge';
import { files } from './files';
import PdfEngine from './PdfEngine';

/** Office scanners store their pages in these formats. */
const DECODERS: Record<string, number> = { 'jbig2.wasm': jbig2, 'openjpeg.wasm': openjpeg };

/** A web view too old for pdf.js never answers at all. */
const LONGEST_OPENING_MS = 90_000;

let changeEngines: Dispatch<SetStateAction<ReactElement[]>> | undefined;

/** Holds a web view for each open PDF, and so nearly always none. */
export function PdfHost(): ReactNode {
  const [engines, setEngines] = useState<ReactElement[]>([]);
  useEffect(() => {
    changeEngines = setEngines;
  }, []);
  return engines;
}

export const openPdf: OpenPdf = (path, closed) => {
  const { bridge, pages, fail } = askOverBridge(files, path);
  const giveUp = (): void =>
    fail(
      new Refusal(
        'This phone could not open the PDF. Try a smaller one, or update the phone’s software.',
      ),
    );
  const engine = (
    <View key={randomUUID()} aria-hidden style={styles.hidden}>
      <PdfEngine
        {...bridge}
        readDecoder={readDecoder}
        // Left alone, Expo reloads a crashed page, which would then answer the wrong job.
        dom={{ onRenderProcessGone: giveUp, onContentProcessDidTerminate: giveUp }}
      />
    </View>
  );
  changeEngines?.((engines) => [...engines, engine]);
  closed.addEventListener('abort', () => {
    fail(new Error('The PDF was closed.'));
    changeEngines?.((engines) => engines.filter((other) => other !== engine));
  });
  const timer = setTimeout(giveUp, LONGEST_OPENING_MS);
  return pages.finally(() => clearTimeout(timer));
};

async function readDecoder(name: string): Promise<string> {
  const decoder = DECODERS[name];
  if (decoder === undefined) throw new Error(`${name} is not part of the app.`);
  const { localUri } = await Asset.fromModule(decoder).downloadAsync();
  return new File(localUri!).base64();
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
