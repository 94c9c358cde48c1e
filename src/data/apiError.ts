import type { TFunction } from 'i18next';

import errorMessages from '@/src/i18n/locales/en/errors.json';

import type { components } from './generated/api';

type ErrorBody = components['schemas']['ErrorResponse'];

/** A failed request. Without a response, `status` is 0 and `code` is a connection error code. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly body: Partial<ErrorBody>;

  constructor(status: number, code: string, body: Partial<ErrorBody> = {}) {
    // `body.detail` stays out of the message, which crash reports include.
    super(`API request failed with status=${status} code=${code}`);
    this.status = status;
    this.code = code;
    this.body = body;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'offline', 'unreachable', 'timeout');
}

function isTranslatedCode(code: string): code is keyof typeof errorMessages.codes {
  return code in errorMessages.codes;
}

export function getErrorMessage(error: unknown, t: TFunction): string {
  return error instanceof ApiError && isTranslatedCode(error.code)
    ? t(`errors.codes.${error.code}`)
    : t('errors.unknown');
}
