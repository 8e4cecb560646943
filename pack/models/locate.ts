import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Report } from '../options';
import type { ModelKind } from './kinds';

const HUB_NAME = /^(\w[\w.-]*\/[\w.-]+)\/(.+)$/;

/** The path of a model's file, which is downloaded into Hugging Face's usual cache if need be. */
export async function locate(source: string, kind: ModelKind, report: Report): Promise<string> {
  if (existsSync(source)) return statSync(source).isDirectory() ? onlyFile(source, kind) : source;

  const [, repo, path] = HUB_NAME.exec(source) ?? [];
  if (!repo || !path) {
    throw new Error(
      `There is no ${source}. Give --${kind.flag} a file, a folder, or OWNER/REPOSITORY/FILE on Hugging Face.`,
    );
  }
  report(`Getting ${source} from Hugging Face`);
  const { downloadFileToCacheDir } = await import('@huggingface/hub');
  const hub = { hubUrl: process.env.HF_ENDPOINT, accessToken: process.env.HF_TOKEN };
  return downloadFileToCacheDir({ repo, path, ...hub }).catch((error: Error) => {
    throw new Error(
      `${source} is not a file here, and Hugging Face did not send it: ${error.message}`,
    );
  });
}

function onlyFile(folder: string, { fileName, format, flag }: ModelKind): string {
  const [name, ...others] = readdirSync(folder).filter((entry) => fileName.test(entry));
  if (!name) throw new Error(`${folder} holds no ${format} file.`);
  if (others.length > 0) {
    throw new Error(`${folder} holds ${[name, ...others].join(', ')}. Give --${flag} one of them.`);
  }
  return join(folder, name);
}
