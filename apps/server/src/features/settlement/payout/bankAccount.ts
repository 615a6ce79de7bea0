import { readAccountNumber } from '@facility/domain/bankAccount';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../../context';
import type { Db } from '../../../database/database';
import { lockFacility } from '../../../records/facilities/facility';
import type { Facility } from '../../../records/facilities/facility';
import {
  deleteBankAccount,
  findBankAccount,
  saveBankAccount,
} from '../../../records/staff/bankAccountRepository';
import type { BankAccount } from '../../../records/staff/bankAccountRepository';
import { getInstructor } from '../../../records/staff/instructorRepository';
import type { BankAccountView } from './schemas';

export const presentBankAccount = (
  account: BankAccount | undefined,
  { timeZone }: Facility,
): BankAccountView | null =>
  account
    ? {
        bank: account.bank,
        number: account.number,
        holder: account.holder,
        changedOn: dayAt(account.changedAt, timeZone),
      }
    : null;

export async function readBankAccount(
  db: Db,
  facility: Facility,
  instructorId: string,
): Promise<BankAccountView | null> {
  await getInstructor(db, facility.id, instructorId);
  return presentBankAccount(await findBankAccount(db, instructorId), facility);
}

/** Null removes it. It answers nothing, so that no account number is kept for a repeat. */
export const setBankAccount = (
  { database, clock }: Context,
  { facilityId, instructorId }: Pick<BankAccount, 'facilityId' | 'instructorId'>,
  typed: Omit<BankAccountView, 'changedOn'> | null,
): Promise<void> =>
  database.write(async (tx) => {
    await lockFacility(tx, facilityId, 'shared');
    await getInstructor(tx, facilityId, instructorId);
    if (!typed) return deleteBankAccount(tx, instructorId);
    const number = readAccountNumber(typed.number, 'number');
    return saveBankAccount(tx, { ...typed, number, facilityId, instructorId, changedAt: clock.now() });
  });
