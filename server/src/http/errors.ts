import { pickLanguage, type ErrorAnswer, type RefusalCode } from '@sunday-school/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isRefusedWrite } from '../db/faults';
import { Conflict, InvalidInput, Refusal } from '../support/refusal';
import { STATUS_OF } from '../support/statuses';
import { speaker, wordRefusal } from '../support/words';
import { failurePage } from './failurePage';

/** What may be logged of an error. A database's message can quote a user's data; its code cannot. */
export function loggable(error: unknown): object {
  const { name, code, stack = '' } = error as NodeJS.ErrnoException;
  return {
    name,
    code,
    at: stack
      .split('\n')
      .filter((line) => /^ {4}at /.test(line))
      .slice(0, 8),
  };
}

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (isRefusedWrite(error)) return new Refusal('disk_refused');
  const { statusCode = 500 } = error;
  if (statusCode === 413)
    return new Refusal('too_large', { megabytes: request.routeOptions.bodyLimit / 1e6 });
  if (statusCode === 403 || statusCode === 404) return new Refusal('not_found');
  if (statusCode < 500) return new Refusal('unreadable_request');
  request.log.error(
    { route: request.routeOptions.url, error: loggable(error) },
    'A request failed',
  );
  return new Refusal('server_fault');
}

/**
 * The one error handler. Every failure leaves in the caller's language: as a page where the route
 * answers with one, and otherwise as `{code, message}`.
 */
export function answerError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const say = speaker(pickLanguage(request.headers['accept-language']));
  const route = request.routeOptions.config?.route;
  const send = (status: number, answer: ErrorAnswer & { code: RefusalCode }): void => {
    const [type, body] =
      route?.produces === 'text/html'
        ? [route.produces, failurePage(route, request, answer.code)]
        : ['application/json', answer];
    void reply.code(status).type(`${type}; charset=utf-8`).send(body);
  };
  if (error instanceof InvalidInput) return send(400, wordRefusal(say, error));
  const refusal = asRefusal(error as FastifyError, request);
  const { code, values } = refusal;
  if (code === 'too_many_tries') reply.header('retry-after', Number(values.minutes) * 60);
  send(STATUS_OF[code], {
    ...wordRefusal(say, refusal),
    ...(error instanceof Conflict && { stored: error.stored }),
  });
}
