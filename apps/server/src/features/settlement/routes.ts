import { monthRoutes } from './monthRoutes';
import { statementRoutes } from './statementRoutes';

export const settlementRoutes = [...monthRoutes, ...statementRoutes];
