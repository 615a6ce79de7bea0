import { REVIEW_KINDS } from '@facility/domain/settlement/review';
import { INCOME_GROUPS } from '@facility/domain/settlement/settle';
import { z } from 'zod';
import { amount, done, DONE, line } from '../../http/fields';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { reading } from './books';
import { addExpense, changeExpense, copyExpenses, readExpenses, removeExpense } from './expenses';
import { lockMonth } from './lockMonth';
import { readChart, readIncome, readOverview } from './readMonth';
import { readFindings, readReview } from './readReview';
import { chartMonth, expenseView, findingView, overview, paymentView, reviewView } from './schemas';

const MONTH = '/facilities/:facilityId/settlement/:month';

const expenseEntry = z.object({ label: line(), amount });
const expenseList = z.object({ items: z.array(expenseView) });

export const monthRoutes = [
  route({
    method: 'GET',
    path: MONTH,
    access: 'operator',
    summary: 'A month’s income, expenses and result, with a row for each instructor',
    response: overview,
    handle: ({ context, params }) =>
      reading(context, params, (view) => readOverview(view, params.month, context.words)),
  }),
  route({
    method: 'GET',
    path: `${MONTH}/chart`,
    access: 'operator',
    summary: 'Income and expenses of the twelve months that end with this one',
    response: z.object({ months: z.array(chartMonth) }),
    handle: ({ context, params }) =>
      reading(context, params, async (view) => ({ months: await readChart(view, params.month) })),
  }),
  route({
    method: 'GET',
    path: `${MONTH}/income`,
    access: 'operator',
    summary: 'The month’s sales, its refunds of those, or its refunds of earlier months’ sales',
    query: z.object({ group: z.enum(INCOME_GROUPS), ...pageFields }),
    response: pageOf(paymentView),
    handle: ({ context, params, query }) =>
      reading(context, params, (view) => readIncome(view, params.month, query)),
  }),
  route({
    method: 'GET',
    path: `${MONTH}/review`,
    access: 'operator',
    summary: 'What is probably wrong in a draft, by kind',
    response: reviewView,
    handle: ({ context, params }) => reading(context, params, (view) => readReview(view, params.month)),
  }),
  route({
    method: 'GET',
    path: `${MONTH}/review/items`,
    access: 'operator',
    summary: 'All the review’s findings of one kind',
    query: z.object({ kind: z.enum(REVIEW_KINDS), ...pageFields }),
    response: pageOf(findingView),
    handle: ({ context, params, query }) =>
      reading(context, params, (view) => readFindings(view, params.month, query)),
  }),
  route({
    method: 'POST',
    path: `${MONTH}/lock`,
    access: 'operator',
    summary: 'Lock the month for good, if its draft still has this fingerprint',
    body: z.object({ fingerprint: line(100) }),
    response: overview,
    handle: async ({ context, actor, params, body }) => {
      await lockMonth(context, { ...params, ...body, userId: actor.userId });
      return reading(context, params, (view) => readOverview(view, params.month, context.words));
    },
  }),
  route({
    method: 'GET',
    path: `${MONTH}/expenses`,
    access: 'operator',
    summary: 'The month’s expense entries',
    response: expenseList,
    handle: ({ context, params }) =>
      reading(context, params, async (view) => ({ items: await readExpenses(view, params.month) })),
  }),
  route({
    method: 'POST',
    path: `${MONTH}/expenses`,
    access: 'operator',
    summary: 'Add an expense to an open month',
    body: expenseEntry,
    response: expenseView,
    status: 201,
    movesMoney: true,
    handle: ({ context, params, body }) => addExpense(context, params, body),
  }),
  route({
    method: 'POST',
    path: `${MONTH}/expenses/copy`,
    access: 'operator',
    summary: 'Copy last month’s expenses, but for labels that this month already has',
    response: expenseList,
    movesMoney: true,
    handle: async ({ context, params }) => ({ items: await copyExpenses(context, params) }),
  }),
  route({
    method: 'PUT',
    path: `${MONTH}/expenses/:expenseId`,
    access: 'operator',
    summary: 'Change an expense of an open month',
    body: expenseEntry,
    response: expenseView,
    movesMoney: true,
    handle: ({ context, params: { expenseId, ...key }, body }) =>
      changeExpense(context, { ...key, id: expenseId }, body),
  }),
  route({
    method: 'DELETE',
    path: `${MONTH}/expenses/:expenseId`,
    access: 'operator',
    summary: 'Remove an expense from an open month',
    response: done,
    movesMoney: true,
    handle: async ({ context, params: { expenseId, ...key } }) => {
      await removeExpense(context, { ...key, id: expenseId });
      return DONE;
    },
  }),
];
