import { invalid } from './refusal';

/** As banks' upload forms take it: "110-123-456789" gives 110123456789, and an IBAN is in capitals. */
export function readAccountNumber(typed: string, field: string): string {
  const number = typed
    .normalize('NFKC')
    .replace(/[\s.\p{Dash}]/gu, '')
    .toUpperCase();
  if (!/^(?=.*\d)[A-Z\d]{4,34}$/.test(number)) throw invalid('accountNumberInvalid', field);
  return number;
}
