import { monthRoutes } from './monthRoutes';
import { payoutRoutes } from './payout/routes';
import { statementRoutes } from './statementRoutes';

export const settlementRoutes = [...monthRoutes, ...statementRoutes, ...payoutRoutes];
