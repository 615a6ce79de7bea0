import { z } from 'zod';
import { pageFields, pageOf } from '../../../http/paging';
import { route } from '../../../http/route';
import { entryView } from '../../../records/activity/entryView';
import { ruleEdit, withholding } from '../../../records/pay/schemas';
import { editPayRules } from './editRules';
import { readPayHistory } from './history';
import { payTermsView, readPayTerms } from './payTerms';
import { backPayPreview, previewBackPay } from './previewBackPay';
import { setWithholding } from './setWithholding';

const PAY = '/facilities/:facilityId/instructors/:instructorId/pay';

export const payRuleRoutes = [
  route({
    method: 'GET',
    path: PAY,
    access: 'payee',
    summary: 'An instructor’s pay rules, past ones too, and their withholding',
    response: payTermsView,
    handle: ({ context, actor, params }) => readPayTerms(context.database.db, actor, params.instructorId),
  }),
  route({
    method: 'POST',
    path: `${PAY}/edits`,
    access: 'operator',
    summary:
      'Add rules, change them from a date, correct, end or delete them. A rate dated in a locked month needs `backPay`',
    body: ruleEdit,
    response: payTermsView,
    handle: ({ context, actor, params, body }) => editPayRules(context, actor, params.instructorId, body),
  }),
  route({
    method: 'POST',
    path: `${PAY}/back-pay`,
    access: 'operator',
    summary:
      'The back pay that an edit would post for each locked month, and the corrections already made; saves nothing',
    body: ruleEdit,
    response: backPayPreview,
    onlyReads: true,
    handle: ({ context, actor, params, body }) => previewBackPay(context, actor, params.instructorId, body),
  }),
  route({
    method: 'PUT',
    path: `${PAY}/withholding`,
    access: 'operator',
    summary: 'Set what is withheld from an instructor’s pay in every open month',
    body: z.object({ withholding }),
    response: payTermsView,
    handle: ({ context, actor, params, body }) =>
      setWithholding(context, actor, params.instructorId, body.withholding),
  }),
  route({
    method: 'GET',
    path: `${PAY}/history`,
    access: 'payee',
    summary: 'Who changed an instructor’s pay terms and when, newest first',
    query: z.object(pageFields),
    response: pageOf(entryView),
    handle: ({ context, actor, params, query }) => readPayHistory(context, actor, params.instructorId, query),
  }),
];
