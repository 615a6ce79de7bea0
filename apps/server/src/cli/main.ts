#!/usr/bin/env node
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { openContext } from '../context';
import { connect } from '../database/database';
import { buildServer } from '../http/server';
import { WEB_ROOT } from '../installation';
import { systemClock } from '../services/clock';
import { standInSender } from '../services/codeSender';
import { LocalPayments } from '../services/localPayments';

const dataDir = process.env.DATA_DIR ?? 'data';
mkdirSync(dataDir, { recursive: true });
const context = await openContext({
  mode: 'local',
  database: await connect({ engine: 'sqlite', file: join(dataDir, 'facility.sqlite') }),
  clock: systemClock,
  codeSender: standInSender,
  payments: new LocalPayments(),
  paymentTimeoutMs: 15_000,
});
const app = await buildServer(context, { webRoot: WEB_ROOT });
console.log(await app.listen({ host: '127.0.0.1', port: Number(process.env.PORT ?? 3000) }));
