import type { Month } from '@facility/domain/calendar';
import { listBankAccounts } from '../../../records/staff/bankAccountRepository';
import type { Reading } from '../books';
import { assertLocked, lockedOverview } from '../lockedRecord';
import { presentBankAccount } from './bankAccount';
import type { TransfersView } from './schemas';

/** Whoever is marked as paid is left out, so that a second file pays nobody twice. */
export async function readTransfers({ db, facility }: Reading, month: Month): Promise<TransfersView> {
  assertLocked(facility, month);
  const { currency, instructors } = await lockedOverview(db, facility, month);
  const accounts = new Map((await listBankAccounts(db, facility.id)).map((row) => [row.instructorId, row]));
  const items = instructors
    .filter(({ toTransfer, paidOn }) => toTransfer > 0 && paidOn === null)
    .map(({ instructorId, instructorName, toTransfer }) => ({
      instructorId,
      instructorName,
      amount: toTransfer,
      account: presentBankAccount(accounts.get(instructorId), facility),
    }));
  return { currency, items };
}
