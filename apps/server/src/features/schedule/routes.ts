import { route } from '../../http/route';
import { createSessions } from './createSessions';
import { newSessions, savedSessions } from './schemas';

export const scheduleRoutes = [
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sessions',
    access: 'operator',
    summary: 'Create a session, once or weekly until a date',
    body: newSessions,
    response: savedSessions,
    status: 201,
    handle: ({ context, actor, body }) => createSessions(context, actor, body),
  }),
];
