import type { Context } from '../../context';
import type { Row } from '../../database/tables';

/** Only a contact that the user has verified counts: the kiosk number does not. */
export const isAdministrator = (
  { adminContacts = [] }: Pick<Context, 'adminContacts'>,
  { phone, email }: Pick<Row<'users'>, 'phone' | 'email'>,
): boolean => adminContacts.some((contact) => contact === phone || contact === email);
