import { z } from 'zod';
import { day } from '../../http/fields';
import { route } from '../../http/route';
import { dashboardView, readDashboard } from './readDashboard';
import { readTill, tillView } from './readTill';

export const dashboardRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/dashboard',
    access: 'operator',
    frontDesk: true,
    summary: 'Counts to follow up, where new members came from, and the setup checklist',
    response: dashboardView,
    handle: ({ context, actor }) => readDashboard(context, actor),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/till',
    access: 'operator',
    frontDesk: true,
    summary:
      'A day’s sales, balances and refunds, by method and by who took them. Today’s unless a day is given',
    query: z.object({ day: day.optional() }),
    response: tillView,
    handle: ({ context, actor, query }) => readTill(context, actor, query.day),
  }),
];
