import { ERROR_STATUS, type ErrorReply, Refusal } from '@monitor-fiscal/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type * as z from 'zod';
import { DatabaseUnavailable } from '../database/connection';

export function invalidInput({ issues: [issue] }: z.ZodError, part: string): Refusal {
  const unknownKey = issue?.code === 'unrecognized_keys' ? issue.keys[0] : undefined;
  const field = String(issue?.path[0] ?? unknownKey ?? part);
  return new Refusal('invalid_request', `${field}: ${issue?.message}`, field);
}

function replyFor(error: FastifyError): ErrorReply {
  if (error instanceof Refusal) {
    return { code: error.code, message: error.message, field: error.field };
  }
  if (error instanceof DatabaseUnavailable) {
    return { code: 'unavailable', message: 'The service is unavailable; try again shortly' };
  }
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return { code: 'too_large', message: 'The request is too large' };
  }
  if (status === 429) {
    return { code: 'too_many_requests', message: error.message };
  }
  return status < 500
    ? { code: 'invalid_request', message: error.message }
    : { code: 'internal_error', message: 'Something went wrong on our side' };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const body = replyFor(error);
  const status = ERROR_STATUS[body.code];
  if (status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
  }
  return reply.status(status).removeHeader('etag').header('cache-control', 'no-store').send(body);
}
