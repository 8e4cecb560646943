import { Stopped, withDeadline } from '@chalkpack/core/generate/abort';
import { ONLINE_CEILING_MS } from '@chalkpack/core/generate/client';
import { answerRequest, type AnswerRequest } from '@chalkpack/schemas/answer';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { createAnswerer } from './answer';
import type { Config } from './config';
import { modelServer, ModelServerFault } from './modelServer';
import { HttpRefusal } from './refusals';
import { withWaitingLine } from './waitingLine';

const BODY_LIMIT = 64 * 1024;

type Hook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

export async function answerRoute(
  app: FastifyInstance,
  { config, warn }: { config: Config; warn: (line: string) => void },
): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });

  const { MODEL_URL, MODEL_SLOTS, QUEUE_LENGTH } = config;
  const answer =
    MODEL_URL &&
    createAnswerer(
      withWaitingLine(modelServer(MODEL_URL, config), MODEL_SLOTS, QUEUE_LENGTH),
      warn,
    );
  const options = {
    bodyLimit: BODY_LIMIT,
    onRequest: limitRate(app, { max: config.ANSWERS_PER_MINUTE_PER_ADDRESS }),
    preValidation: validate,
    preHandler: limitRate(app, {
      max: config.ANSWERS_PER_MINUTE_PER_INSTALL,
      keyGenerator: ({ body }) => (body as AnswerRequest).installId,
    }),
  };

  app.post<{ Body: AnswerRequest }>('/answer', options, async ({ body }, reply) => {
    if (!answer) throw new HttpRefusal('noModel');
    const callerLeft = new AbortController();
    reply.raw.once('close', () => callerLeft.abort());
    const result = await withDeadline(ONLINE_CEILING_MS, callerLeft.signal, (signal) =>
      answer(body, signal),
    ).catch((error: unknown) => {
      if (error instanceof Stopped) throw new HttpRefusal('tooSlow');
      if (!(error instanceof ModelServerFault)) throw error;
      warn(error.message);
      throw new HttpRefusal('modelFault');
    });
    if (!result) throw new HttpRefusal('unanswered');
    return result;
  });
}

async function validate(request: FastifyRequest): Promise<void> {
  const { data, error } = answerRequest.safeParse(request.body);
  if (error)
    throw new HttpRefusal('malformed', z.prettifyError({ issues: error.issues.slice(0, 3) }));
  request.body = data;
}

/** The plugin's own hook applies only one limit to a request, and this route has two. */
function limitRate(
  app: FastifyInstance,
  options: Parameters<FastifyInstance['createRateLimit']>[0],
): Hook {
  const count = app.createRateLimit(options);
  return async (request, reply) => {
    const limit = await count(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header('retry-after', limit.ttlInSeconds);
    throw new HttpRefusal('tooOften');
  };
}
