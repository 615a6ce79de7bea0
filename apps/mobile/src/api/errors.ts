import { Refusal } from '@facility/domain/refusal';
import { t } from 'i18next';
import { words } from '../locales/words';

interface ErrorBody {
  code: string;
  message: string;
  field?: string;
}

/** A request that failed. Its message is fit to show. Status 0 means that no answer came. */
export class ApiError extends Error {
  readonly code: string;
  readonly field?: string;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.field = body.field;
  }
}

export const offlineError = (): ApiError =>
  new ApiError(0, { code: 'offline', message: t('common.offline') });

/** A proxy in front of the server may answer in its own words, which are not for the user. */
export async function errorFrom(response: Response): Promise<ApiError> {
  const body = (await response.json().catch(() => null)) as ErrorBody | null;
  const isOurs = typeof body?.code === 'string' && typeof body.message === 'string';
  return new ApiError(
    response.status,
    isOurs ? body : { code: 'unexpected', message: t('common.serverTrouble') },
  );
}

export const hasCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;

export const isOffline = (error: unknown): boolean => hasCode(error, 'offline');

/** The server read the request and said no, so nothing was saved. After other failures that is unknown. */
export const isRefusal = (error: unknown): boolean =>
  error instanceof ApiError && error.status >= 400 && error.status < 500;

/** An earlier request with the same key was saved. */
export const isKeyTaken = (error: unknown): error is ApiError =>
  hasCode(error, 'keyReused') || hasCode(error, 'alreadySaved');

export function messageOf(error: unknown): string {
  if (error instanceof Refusal) return error.wordedIn(words);
  return error instanceof ApiError ? error.message : t('common.unexpected');
}

export function fieldOf(error: unknown): string | undefined {
  if (error instanceof Refusal) return error.extras.field;
  return error instanceof ApiError ? error.field : undefined;
}
