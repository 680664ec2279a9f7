import type { z } from 'zod';
import { ApiError } from './apiError';
import { errorResponseSchema } from './responseSchemas';

/** A response with its parsed body, as openapi-fetch returns it. */
export interface ParsedResponse<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

const API_CONTENT_TYPE_PATTERN = /^(application\/(json|zip)|image\/jpeg)/;

function getRetryAfterMs(response: Response): number | null {
  const seconds = Number(response.headers.get('Retry-After'));
  return Number.isSafeInteger(seconds) && seconds > 0 ? seconds * 1000 : null;
}

function createResponseError({ response, error }: ParsedResponse<unknown>): ApiError {
  const { status } = response;
  const firstError = errorResponseSchema.safeParse(error).data?.errors[0];
  // A proxy in front of the API sends these statuses with a body of its own.
  const isProxyStatus = status === 408 || status === 429 || status >= 500;
  return new ApiError(firstError || isProxyStatus ? 'http' : 'invalidResponse', {
    status,
    code: firstError?.code,
    field: firstError?.attr,
    retryAfterMs: getRetryAfterMs(response),
  });
}

/** Throws for a successful response whose body is not of a type that the API sends. */
export function checkContentType(response: Response): Response {
  const contentType = response.headers.get('Content-Type') ?? '';
  if (response.ok && response.status !== 204 && !API_CONTENT_TYPE_PATTERN.test(contentType)) {
    throw new ApiError('invalidResponse', { status: response.status });
  }
  return response;
}

/** Returns the body of a successful API response, and throws an ApiError for any other. */
export function checkResponse<Data>(
  parsedResponse: ParsedResponse<Data>,
  schema?: z.ZodType<Data>,
): Data {
  const { response, data } = parsedResponse;
  if (!response.ok) throw createResponseError(parsedResponse);

  const isBodyMissing = data === undefined && response.status !== 204;
  if (isBodyMissing || schema?.safeParse(data).success === false) {
    throw new ApiError('invalidResponse', { status: response.status });
  }

  // data is undefined only after status 204, for which Data is undefined too.
  return data as Data;
}
