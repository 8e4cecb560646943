const REFUSALS = {
  malformed: [400, 'The request is not a question.'],
  unanswered: [422, 'There is no answer fit to show.'],
  tooOften: [429, 'Too many questions. Wait a minute.'],
  modelFault: [502, 'The model server did not answer.'],
  noModel: [503, 'This server has no answer model.'],
  busy: [503, 'The answer service is busy.'],
  tooSlow: [504, 'The answer took too long.'],
} as const;

/** Fastify sends an error's `statusCode` and `message` as the reply. */
export class HttpRefusal extends Error {
  readonly statusCode: number;

  constructor(kind: keyof typeof REFUSALS, detail?: string) {
    const [statusCode, message] = REFUSALS[kind];
    super(detail ? `${message}\n${detail}` : message);
    this.statusCode = statusCode;
  }
}
