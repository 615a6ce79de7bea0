import type { AreaRoutes } from '../../navigation/types';
import { ExpensesScreen } from './month/ExpensesScreen';
import { IncomeScreen } from './month/IncomeScreen';
import { useHasMonthToLock } from './months';
import { TransfersScreen } from './payout/TransfersScreen';
import { YearOfPayScreen } from './payout/YearOfPayScreen';
import { FindingsScreen } from './review/FindingsScreen';
import { MonthReviewScreen } from './review/MonthReviewScreen';
import { SettlementScreen, StatementScreen } from './SettlementScreen';
import { AdjustmentScreen } from './statement/AdjustmentScreen';
import { ChangesScreen } from './statement/ChangesScreen';
import { LeftOutScreen } from './statement/LeftOutScreen';
import { LineScreen } from './statement/LineScreen';
import { NetSalesScreen } from './statement/NetSalesScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    /** `instructorId` is the statement beside the list, in a wide window. */
    Settlement: { month?: string; instructorId?: string } | undefined;
    Income: { month: string; group?: string };
    Expenses: { month: string };
    Transfers: { month: string };
    YearOfPay: { month: string };
    MonthReview: { month: string };
    Findings: { month: string; kind: string };
    Statement: { month: string; instructorId: string };
    StatementLine: { month: string; instructorId: string; lineId: string };
    NetSales: { month: string; instructorId: string };
    LeftOut: { month: string; instructorId: string };
    StatementChanges: { month: string; instructorId: string };
    /** `corrects` is a locked month. `clears` is a debt, in minor units, to start the amount from. */
    Adjustment: { month: string; instructorId: string; corrects?: string; clears?: string };
  }
}

export const settlementRoutes = {
  Settlement: {
    path: 'settlement',
    component: SettlementScreen,
    audience: 'staff',
    inherits: ['month'],
    useAttention: useHasMonthToLock,
  },
  Income: { path: 'settlement/:month/income', component: IncomeScreen, audience: 'operator' },
  Expenses: { path: 'settlement/:month/expenses', component: ExpensesScreen, audience: 'operator' },
  Transfers: { path: 'settlement/:month/transfers', component: TransfersScreen, audience: 'operator' },
  YearOfPay: { path: 'settlement/:month/year', component: YearOfPayScreen, audience: 'operator' },
  MonthReview: { path: 'settlement/:month/review', component: MonthReviewScreen, audience: 'operator' },
  Findings: { path: 'settlement/:month/review/:kind', component: FindingsScreen, audience: 'operator' },
  Statement: {
    path: 'settlement/:month/statements/:instructorId',
    component: StatementScreen,
    audience: 'staff',
  },
  StatementLine: {
    path: 'settlement/:month/statements/:instructorId/lines/:lineId',
    component: LineScreen,
    audience: 'staff',
  },
  NetSales: {
    path: 'settlement/:month/statements/:instructorId/net-sales',
    component: NetSalesScreen,
    audience: 'staff',
  },
  LeftOut: {
    path: 'settlement/:month/statements/:instructorId/left-out',
    component: LeftOutScreen,
    audience: 'staff',
  },
  StatementChanges: {
    path: 'settlement/:month/statements/:instructorId/changes',
    component: ChangesScreen,
    audience: 'staff',
  },
  Adjustment: {
    path: 'settlement/:month/statements/:instructorId/adjust',
    component: AdjustmentScreen,
    audience: 'operator',
  },
} satisfies AreaRoutes;
