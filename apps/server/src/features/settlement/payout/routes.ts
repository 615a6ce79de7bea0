import { z } from 'zod';
import { assertOwnOrOperator } from '../../../http/access';
import { because, day, done, DONE, id, line, signedAmount } from '../../../http/fields';
import { route } from '../../../http/route';
import { reading } from '../books';
import { fileReply } from '../../../files/fileReply';
import { writeTransfers, writeYear } from '../exports/payoutFiles';
import { addAdvance, removeAdvance } from './advances';
import { readBankAccount, setBankAccount } from './bankAccount';
import { readTransfers } from './readTransfers';
import { readYear } from './readYear';
import { bankAccountView, transfersView, yearView } from './schemas';
import { wordsOf } from '../../../records/facilities/language';

const MONTH = '/facilities/:facilityId/settlement/:month';
const ADVANCES = `${MONTH}/statements/:instructorId/advances`;
const ACCOUNT = '/facilities/:facilityId/instructors/:instructorId/bank-account';

const tableFormat = z.object({ format: z.enum(['xlsx', 'csv']).default('xlsx') });

export const payoutRoutes = [
  route({
    method: 'POST',
    path: ADVANCES,
    access: 'operator',
    summary: 'Record money handed over before an open month is locked or, with a negative amount, paid back',
    body: z.object({
      amount: signedAmount.refine((value) => value !== 0, because('invalidInput.zero')),
      paidOn: day,
    }),
    response: z.object({ id }),
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => addAdvance(context, params, body, actor.userId),
  }),
  route({
    method: 'DELETE',
    path: `${ADVANCES}/:advanceId`,
    access: 'operator',
    summary: 'Remove an advance from an open month',
    response: done,
    movesMoney: true,
    handle: async ({ context, params: { advanceId, ...key } }) => {
      await removeAdvance(context, { ...key, id: advanceId });
      return DONE;
    },
  }),
  route({
    method: 'GET',
    path: ACCOUNT,
    access: 'payee',
    summary: 'The bank account that an instructor is paid into',
    response: z.object({ account: bankAccountView.nullable() }),
    handle: async ({ context, actor, params: { instructorId } }) => {
      assertOwnOrOperator(actor, instructorId);
      return { account: await readBankAccount(context.database.db, actor.facility, instructorId) };
    },
  }),
  route({
    method: 'PUT',
    path: ACCOUNT,
    access: 'payee',
    summary: 'Set the bank account that an instructor is paid into',
    body: z.object({ bank: line(), number: line(), holder: line() }),
    response: done,
    handle: async ({ context, actor, params, body }) => {
      assertOwnOrOperator(actor, params.instructorId);
      await setBankAccount(context, params, body);
      return DONE;
    },
  }),
  route({
    method: 'DELETE',
    path: ACCOUNT,
    access: 'payee',
    summary: 'Remove an instructor’s bank account',
    response: done,
    handle: async ({ context, actor, params }) => {
      assertOwnOrOperator(actor, params.instructorId);
      await setBankAccount(context, params, null);
      return DONE;
    },
  }),
  route({
    method: 'GET',
    path: `${MONTH}/transfers`,
    access: 'operator',
    summary: 'What is still to transfer for a locked month, with each instructor’s bank account',
    response: transfersView,
    handle: ({ context, params }) => reading(context, params, (view) => readTransfers(view, params.month)),
  }),
  route({
    method: 'GET',
    path: `${MONTH}/transfers/export`,
    access: 'operator',
    summary: 'What is still to transfer for a locked month, as a file for the bank',
    query: tableFormat,
    response: 'file',
    handle: async ({ context, actor, params, query: { format } }) => {
      const { month } = params;
      const transfers = await reading(context, params, (view) => readTransfers(view, month));
      const words = wordsOf(actor.facility);
      return fileReply(
        `${words.files.names.transfers}-${month}`,
        format,
        await writeTransfers(words, format, month, transfers),
      );
    },
  }),
  route({
    method: 'GET',
    path: `${MONTH}/year`,
    access: 'operator',
    summary:
      'Each instructor’s gross, taxes and payable over the locked months of this month’s calendar year',
    response: yearView,
    handle: ({ context, params }) => reading(context, params, (view) => readYear(view, params.month)),
  }),
  route({
    method: 'GET',
    path: `${MONTH}/year/export`,
    access: 'operator',
    summary: 'The locked pay of this month’s calendar year, as a file for the accountant',
    query: tableFormat,
    response: 'file',
    handle: async ({ context, actor, params, query: { format } }) => {
      const summary = await reading(context, params, (view) => readYear(view, params.month));
      const words = wordsOf(actor.facility);
      return fileReply(
        `${words.files.names.year}-${summary.year}`,
        format,
        await writeYear(words, format, summary),
      );
    },
  }),
];
