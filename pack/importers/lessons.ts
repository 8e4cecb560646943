import { checkLessons } from '../library/checks';
import type { Draft } from '../library/draft';
import { parseLessonFile, type Author } from '../library/lessonFile';
import { readTextFiles } from './files';

const LESSON_FILE = /(?<!(?:^|[\\/])readme)\.(?:md|markdown|txt)$/i;

/** Reads and checks a folder or zip of lesson files. Mistakes in all of them are thrown together. */
export function importLessons(zipOrFolder: string, author: Author): Draft[] {
  const mistakes: string[] = [];
  const drafts = [...readTextFiles(zipOrFolder, LESSON_FILE)].flatMap((file) => {
    try {
      return parseLessonFile(file, author);
    } catch (error) {
      mistakes.push((error as Error).message);
      return [];
    }
  });
  if (mistakes.length > 0) throw new Error(mistakes.join('\n'));
  if (drafts.length === 0) throw new Error(`${zipOrFolder} holds no lesson files ending in .md.`);
  checkLessons(drafts);
  return drafts;
}
