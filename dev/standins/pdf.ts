import type { OpenPdf } from '@chalkpack/core/scan/pdf';
import { pagesOf } from '@chalkpack/frontend/src/services/pdf/pages';
import type * as PdfJs from 'pdfjs-dist';
import { files } from './files';

export const openPdf: OpenPdf = async (path, closed) => {
  const folder = `${location.origin}/vendor/pdfjs`;
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ `${folder}/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${folder}/pdf.worker.min.mjs`;
  const data = await files.read(path);
  closed.throwIfAborted();
  const loading = pdfjs.getDocument({
    data,
    isEvalSupported: false,
    cMapUrl: `${folder}/cmaps/`,
    standardFontDataUrl: `${folder}/standard_fonts/`,
    wasmUrl: `${folder}/wasm/`,
  });
  closed.addEventListener('abort', () => loading.destroy());
  return pagesOf(loading);
};
