import { invalid, Refusal } from '@facility/domain/refusal';
import { ApiError, fieldOf } from '../../../api/errors';

/** For a form whose fields are not named as the request's are. Use it in a `catch`. */
export const showOn =
  (rename: (field: string) => string) =>
  (error: unknown): never => {
    const field = fieldOf(error);
    if (field && error instanceof Refusal) throw invalid(error.reason, rename(field));
    if (field && error instanceof ApiError) {
      throw new ApiError(error.status, { code: error.code, message: error.message, field: rename(field) });
    }
    throw error;
  };
