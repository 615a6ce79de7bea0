// What a locked month's files say, beside the statement's own words in `pay`.
import { formatDate, formatMonth } from '../../calendar';
import type { Day, Month } from '../../calendar';
import type { Currency } from '../../money';
import type { PaymentMethod } from '../../vocabulary';

const methods: Record<PaymentMethod, string> = {
  app: 'In the app',
  cash: 'Cash',
  card: 'Card',
  bankTransfer: 'Bank transfer',
};

export const files = {
  language: 'en',
  day: formatDate,
  sheets: {
    summary: 'Summary',
    lines: 'Lines',
    classes: 'Classes',
    payments: 'Payments',
    expenses: 'Expenses',
    transfers: 'Transfers',
    year: 'Year',
    months: 'Months',
  },
  columns: {
    instructor: 'Instructor',
    total: 'Total',
    carriedIn: 'Carried in',
    gross: 'Gross',
    payable: 'Payable',
    carriedOut: 'Carried out',
    advances: 'Advances',
    toTransfer: 'To transfer',
    currency: 'Currency',
    month: 'Month',
    line: 'Line',
    working: 'Working',
    amount: 'Amount',
    basis: 'Basis',
    day: 'Day',
    time: 'Time',
    class: 'Class',
    minutes: 'Minutes',
    attended: 'Attended',
    noShows: 'No-shows',
    pay: 'Pay',
    payment: 'Payment',
    member: 'Member',
    pass: 'Pass',
    method: 'Method',
    creditedTo: 'Credited to',
    facility: 'Facility',
    expense: 'Expense',
    bank: 'Bank',
    account: 'Account',
    holder: 'Holder',
  },
  accounts: {
    sales: 'Sales',
    refunds: 'Refunds of this month’s sales',
    earlierRefunds: 'Refunds of earlier sales',
    income: 'Income',
    instructorPay: 'Instructor pay',
    otherExpenses: 'Other expenses',
    expenses: 'Expenses',
    result: 'Result',
  },
  methods,
  counted: 'Counted',
  sale: 'Sale',
  refund: (saleMonth: Month | null): string =>
    saleMonth ? `Refund, sold in ${formatMonth(saleMonth)}` : 'Refund of a carried-over pass',
  workbookTitle: (facilityName: string, month: Month): string => `${facilityName}: ${formatMonth(month)}`,
  amountsIn: (currency: Currency): string => `Amounts in ${currency}`,
  pdf: {
    title: (instructorName: string, month: Month, facilityName: string): string =>
      `${instructorName} · ${formatMonth(month)} · ${facilityName}`,
    heading: (month: Month): string => `Pay statement for ${formatMonth(month)}`,
    classesHeld: 'Classes held',
    netSales: 'Net sales',
    locked: 'Locked',
    lockedBy: (day: Day, author: string): string => `${formatDate(day)} by ${author}`,
    noLines: 'No pay rule or adjustment in this month.',
    payout: 'Payout',
    payments: 'Sales and refunds',
    page: (page: number, pages: number): string => `Page ${page} of ${pages}`,
    missing: (mark: string): string =>
      `${mark} marks a character that this PDF cannot print. The app and the Excel workbook have the whole text.`,
  },
};
