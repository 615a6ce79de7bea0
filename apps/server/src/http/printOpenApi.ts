import { openContext } from '../context';
import { connect } from '../database/database';
import { systemClock } from '../services/clock';
import { standInSender } from '../services/codeSender';
import { buildServer } from './server';

const context = await openContext({
  mode: 'local',
  database: await connect({ engine: 'sqlite', file: ':memory:' }),
  clock: systemClock,
  codeSender: standInSender,
  payments: null,
  paymentTimeoutMs: 0,
});
const app = await buildServer(context);
process.stdout.write((await app.inject('/openapi.json')).body);
