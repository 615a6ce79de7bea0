import { MAX_ADJUSTMENT_REASON_LENGTH } from '@facility/domain/textLimits';
import { z } from 'zod';
import type { Context } from '../../context';
import { assertOwnOrOperator } from '../../http/access';
import type { StaffActor } from '../../http/access';
import { because, day, done, DONE, id, line, month, signedAmount } from '../../http/fields';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { listCorrections } from '../../records/pay/correctionRepository';
import type { StatementKey } from '../../records/pay/entryRepository';
import { correctionView, payRuleTerms, ruleEdit } from '../../records/pay/schemas';
import { getInstructor } from '../../records/staff/instructorRepository';
import { addAdjustment, removeAdjustment } from './adjustments';
import { reading } from './books';
import type { Reading } from './books';
import { markPaid } from './markPaid';
import { previewRules } from './preview';
import {
  readChanges,
  readFacts,
  readHistory,
  readLeftOut,
  readNetSales,
  readStatement,
} from './readStatement';
import {
  changeView,
  factView,
  historyMonth,
  leftOutView,
  paymentView,
  previewView,
  statementView,
} from './schemas';

const STATEMENT = '/facilities/:facilityId/settlement/:month/statements/:instructorId';

const lineId = z.string().regex(/^[\w-]{1,80}$/, because('invalidInput.lineId'));

/** Operators read anyone's statement, and an instructor their own. */
function readingOwn<T>(
  { context, actor, params }: { context: Context; actor: StaffActor; params: StatementKey },
  read: (view: Reading, key: StatementKey) => Promise<T>,
): Promise<T> {
  assertOwnOrOperator(actor, params.instructorId);
  return reading(context, params, (view) => read(view, params));
}

export const statementRoutes = [
  route({
    method: 'GET',
    path: STATEMENT,
    access: 'payee',
    summary: 'An instructor’s statement: its lines with their working, and the payout',
    response: statementView,
    handle: (request) => readingOwn(request, readStatement),
  }),
  route({
    method: 'GET',
    path: `${STATEMENT}/facts`,
    access: 'payee',
    summary: 'The classes, members, visits or payments behind a line',
    query: z.object({ lineId, ...pageFields }),
    response: pageOf(factView),
    handle: (request) =>
      readingOwn(request, (view, key) =>
        readFacts(view, key, { ...request.query, seesEveryone: request.actor.isOperator }),
      ),
  }),
  route({
    method: 'GET',
    path: `${STATEMENT}/net-sales`,
    access: 'payee',
    summary: 'The refunds and sales credited to the instructor, which add up to their net sales',
    query: z.object(pageFields),
    response: pageOf(paymentView),
    handle: (request) => readingOwn(request, (view, key) => readNetSales(view, key, request.query)),
  }),
  route({
    method: 'GET',
    path: `${STATEMENT}/left-out`,
    access: 'payee',
    summary: 'The classes that no line counts, or that the given line does not, each with the reason',
    query: z.object({ lineId: lineId.optional(), ...pageFields }),
    response: pageOf(leftOutView),
    handle: (request) => readingOwn(request, (view, key) => readLeftOut(view, key, request.query)),
  }),
  route({
    method: 'GET',
    path: `${STATEMENT}/changes`,
    access: 'payee',
    summary: 'Who changed the attendance, sessions, sales and rules behind a statement, newest first',
    query: z.object(pageFields),
    response: pageOf(changeView),
    handle: (request) =>
      readingOwn(request, (view, key) =>
        readChanges(view, key, request.query, {
          isOperator: request.actor.isOperator,
          words: request.context.words,
        }),
      ),
  }),
  route({
    method: 'GET',
    path: `${STATEMENT}/history`,
    access: 'payee',
    summary: 'An instructor’s pay in the twelve months that end with this one',
    response: z.object({ months: z.array(historyMonth) }),
    handle: (request) => readingOwn(request, async (view, key) => ({ months: await readHistory(view, key) })),
  }),
  route({
    method: 'GET',
    path: `${STATEMENT}/corrections`,
    access: 'payee',
    summary: 'The adjustments on later statements that correct this locked one, back pay among them',
    response: z.object({ items: z.array(correctionView) }),
    handle: (request) =>
      readingOwn(request, async ({ db, facility }, { instructorId, month }) => {
        await getInstructor(db, facility.id, instructorId);
        return { items: await listCorrections(db, facility, instructorId, [month]) };
      }),
  }),
  route({
    method: 'POST',
    path: `${STATEMENT}/preview`,
    access: 'operator',
    summary: 'What the month, even a locked one, would pay under this whole list of rules; saves nothing',
    body: z.object({
      rules: z.array(payRuleTerms.extend({ id: lineId.optional() })).max(1000),
      edit: ruleEdit
        .optional()
        .describe('The edit that gives these rules. An open month then counts its back pay too.'),
    }),
    response: previewView,
    onlyReads: true,
    handle: (request) =>
      readingOwn(request, (view, key) => previewRules(view, key, request.actor.userId, request.body)),
  }),
  route({
    method: 'POST',
    path: `${STATEMENT}/adjustments`,
    access: 'operator',
    summary: 'Add a signed amount, with its reason, to an open month',
    body: z.object({
      amount: signedAmount.refine((value) => value !== 0, because('invalidInput.zero')),
      reason: line(MAX_ADJUSTMENT_REASON_LENGTH),
      correctsMonth: month.nullish(),
      saleId: id.nullish(),
    }),
    response: z.object({ id }),
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => addAdjustment(context, params, body, actor.userId),
  }),
  route({
    method: 'DELETE',
    path: `${STATEMENT}/adjustments/:adjustmentId`,
    access: 'operator',
    summary: 'Remove an adjustment from an open month',
    response: done,
    movesMoney: true,
    handle: async ({ context, params: { adjustmentId, ...key } }) => {
      await removeAdjustment(context, { ...key, id: adjustmentId });
      return DONE;
    },
  }),
  route({
    method: 'PUT',
    path: `${STATEMENT}/paid`,
    access: 'operator',
    summary: 'Mark a locked statement as paid on a day, or with null as unpaid',
    body: z.object({ paidOn: day.nullable() }),
    response: done,
    movesMoney: true,
    handle: async ({ context, actor, params, body }) => {
      await markPaid(context, params, body.paidOn, actor.userId);
      return DONE;
    },
  }),
];
