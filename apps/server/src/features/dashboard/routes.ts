import { route } from '../../http/route';
import { dashboardView, readDashboard } from './readDashboard';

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
];
