import { refused, type MathError, type Span } from '../errors';
import { isSymbol, type Token } from './tokens';

const MAX_DEPTH = 60;

/** The grammar's place in the tokens, and the words for what went wrong there. */
export class Cursor {
  /** Inside `| |`, a bar after a value closes it rather than starting another. */
  insideBars = false;
  private index = 0;
  private depth = 0;
  private readonly tokens: readonly Token[];
  private readonly text: string;

  constructor(tokens: readonly Token[], text: string) {
    this.tokens = tokens;
    this.text = text;
  }

  peek(offset = 0): Token | undefined {
    const at = this.index + offset;
    return at >= 0 && at < this.tokens.length ? this.tokens[at] : undefined;
  }

  skip(count = 1): void {
    this.index += count;
  }

  /** Moves past the next token if it is the given sign. */
  accept(sign: string): boolean {
    const found = this.peek()?.text === sign;
    if (found) this.skip();
    return found;
  }

  /** Every recursion of the grammar goes through here, so no input can overflow the stack. */
  nested<T>(read: (cursor: Cursor) => T, insideBars = this.insideBars): T {
    if (this.depth >= MAX_DEPTH)
      throw refused('That has too many parts inside each other.', this.here());
    const outer = this.insideBars;
    this.depth += 1;
    this.insideBars = insideBars;
    const result = read(this);
    this.insideBars = outer;
    this.depth -= 1;
    return result;
  }

  close(bracket: string): void {
    if (this.accept(bracket)) return;
    const next = this.peek();
    if (bracket === '⟩' || (next && !isSymbol(next, ')]}⟩='))) throw this.unexpected();
    throw refused(`A closing ${bracket} is missing.`, this.here());
  }

  missingValue(): MathError {
    const before = this.peek(-1);
    const next = this.peek();
    if (before) {
      return refused(`A number is missing after ${this.quote(before)}.`, {
        start: before.end,
        end: before.end,
      });
    }
    if (!next) return refused('Type some math first, such as 12 × 3.');
    return refused(`A number is missing before ${this.quote(next)}.`, {
      start: next.start,
      end: next.start,
    });
  }

  unexpected(): MathError {
    const next = this.peek();
    const place = this.here();
    if (isSymbol(next, ')]}'))
      return refused(`This ${this.quote(place)} has no opening parenthesis.`, place);
    if (isSymbol(next, ','))
      return refused('This comma doesn’t fit here. For a decimal, use a point.', place);
    if (isSymbol(next, '=')) return refused('This = doesn’t fit here.', place);
    return refused(`A sign such as + or × is missing before ${this.quote(place)}.`, place);
  }

  here(): Span {
    const end = this.peek(-1)?.end ?? 0;
    return this.peek() ?? { start: end, end };
  }

  private quote({ start, end }: Span): string {
    return `“${this.text.slice(start, end)}”`;
  }
}
