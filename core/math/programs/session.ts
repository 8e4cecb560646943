import type { AngleMode } from '../angle';
import { calculate } from '../calculator/calculate';
import type { Expr } from '../tree';
import { readProgram } from './readProgram';
import { runProgram, type Run, type RunEnd } from './runProgram';

export type RunStatus =
  | RunEnd
  | { readonly kind: 'running' | 'stopped' }
  | { readonly kind: 'asking'; readonly prompt: string };

export interface SessionState {
  /** What was printed, and each answer after its question. */
  readonly lines: readonly string[];
  readonly status: RunStatus;
}

function* readAndRun(source: string, mode: AngleMode): Run {
  const program = readProgram(source);
  return program.kind === 'error' ? program : yield* runProgram(program, mode);
}

/** One run of a program, which goes forward a little at a time and waits for its inputs. */
export class Session {
  state: SessionState = { lines: [], status: { kind: 'running' } };
  private readonly run: Run;
  private readonly mode: AngleMode;
  private input: Expr | undefined;

  constructor(source: string, mode: AngleMode) {
    this.run = readAndRun(source, mode);
    this.mode = mode;
  }

  runWhile(hasTime: () => boolean): void {
    const lines = [...this.state.lines];
    let { status } = this.state;
    while (status.kind === 'running' && hasTime()) {
      const next = this.run.next(this.input);
      if (next.done) status = next.value;
      else if (next.value.type === 'print') lines.push(next.value.text);
      else if (next.value.type === 'input') status = { kind: 'asking', prompt: next.value.prompt };
    }
    this.state = { lines, status };
  }

  /** Gives what is wrong with the answer, or null once it is taken. */
  answer(text: string): string | null {
    const { lines, status } = this.state;
    if (status.kind !== 'asking') return null;
    if (text.trim() === '') return 'Type a number.';
    const result = calculate(text, this.mode);
    if (result.kind !== 'value') return result.kind === 'refused' ? result.message : result.reason;
    this.input = result.expr;
    this.state = {
      lines: [...lines, `${status.prompt} › ${text.trim()}`],
      status: { kind: 'running' },
    };
    return null;
  }

  stop(): void {
    this.state = { lines: this.state.lines, status: { kind: 'stopped' } };
  }
}
