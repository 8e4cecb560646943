/** One line with its comment taken off. Outside quotes it is in lower case, since phones add capitals. */
export interface SourceLine {
  readonly label: string | null;
  readonly code: string;
}

export const NAME = '[a-z][a-z0-9_]*';
const LABEL = new RegExp(`^(${NAME}):(.*)$`);
const QUOTED = /"[^"]*"/g;

export function readLines(source: string): SourceLine[] {
  return source
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => {
      const code = line
        .replace(/[“”„]/g, '"')
        .replace(
          /("[^"]*"?)|#.*|([^"#]+)/g,
          (_, quoted?: string, plain?: string) => quoted ?? plain?.toLowerCase() ?? '',
        )
        .trim();
      const [, label = null, rest = code] = LABEL.exec(code) ?? [];
      return { label, code: rest.trim() };
    });
}

/** Splits at the commas and semicolons that are outside quotes and brackets, and not inside 1,000. */
export function splitItems(text: string): string[] {
  const items = [''];
  let depth = 0;
  for (const piece of text.match(/"[^"]*"?|[a-z]\w*|\d{1,3}(?:,\d{3})+(?!\d)|\d+|./g) ?? []) {
    if ('([{'.includes(piece)) depth += 1;
    if (')]}'.includes(piece)) depth -= 1;
    items.push(
      depth === 0 && (piece === ',' || piece === ';') ? '' : `${items.pop() ?? ''}${piece}`,
    );
  }
  return items.map((item) => item.trim()).filter(Boolean);
}

function namesAfter(keyword: RegExp, lines: readonly SourceLine[]): string[] {
  const lists = lines.map(({ code }) => keyword.exec(code.replace(QUOTED, ''))?.[1] ?? '');
  return [...new Set(lists.flatMap((list) => list.match(new RegExp(NAME, 'g')) ?? []))];
}

export function inputNames(lines: readonly SourceLine[]): string[] {
  return namesAfter(/\binput\b(.*)/, lines);
}

/** Every name that the program gives a value to, anywhere. */
export function variableNames(lines: readonly SourceLine[]): string[] {
  return [...inputNames(lines), ...namesAfter(/\blet\b([^=]*)/, lines)];
}
