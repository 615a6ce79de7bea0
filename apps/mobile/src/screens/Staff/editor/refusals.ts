import { invalid } from '@facility/domain/refusal';
import { fieldOf, messageOf } from '../../../api/errors';

/** For a form whose fields are not named as the request's are. Use it in a `catch`. */
export const showOn =
  (rename: (field: string) => string) =>
  (error: unknown): never => {
    const field = fieldOf(error);
    throw field ? invalid('refused', messageOf(error), rename(field)) : error;
  };
