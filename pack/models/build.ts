import type { PackOptions, Report } from '../options';
import type { SourceFile } from '../publish';

export async function modelFiles(_options: PackOptions, report: Report): Promise<SourceFile[]> {
  report('No models');
  return [];
}
