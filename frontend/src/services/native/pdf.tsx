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
  const running = new AbortController();
  const stop = (): void => {
    running.abort();
    changeEngines?.((engines) => engines.filter((other) => other !== engine));
  };
  const { bridge, pages } = askOverBridge(files, path, running.signal);
  const engine = (
    <View key={randomUUID()} aria-hidden style={styles.hidden}>
      <PdfEngine
        {...bridge}
        readDecoder={readDecoder}
        // Left alone, Expo reloads a crashed page, which would then answer the wrong job.
        dom={{ onRenderProcessGone: stop, onContentProcessDidTerminate: stop }}
      />
    </View>
  );
  closed.addEventListener('abort', stop);
  changeEngines?.((engines) => [...engines, engine]);
  return pages;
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
