import { Parser } from 'htmlparser2';

/** The text of a piece of HTML: one line for each paragraph or line break. */
export function htmlLines(html: string): string[] {
  let text = '';
  new Parser({
    ontext: (piece) => (text += piece.replace(/\s/g, ' ')),
    onopentagname: (tag) => (text += tag === 'br' || tag === 'p' ? '\n' : ''),
  }).end(html);
  return text
    .split('\n')
    .map((line) => line.replace(/ +/g, ' ').trim())
    .filter(Boolean);
}
