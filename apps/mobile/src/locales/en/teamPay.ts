/** The options of a pay rule for assistants, shared work and team leads, and the templates that use them. */
export const teamPay = {
  role: { label: 'Classes that count', lead: 'Those they lead', assistant: 'Those they assist' },
  saleKind: {
    label: 'Sales that count',
    hint: 'A sale is a renewal if the member has held a pass here before.',
    all: 'All',
    new: 'New',
    renewal: 'Renewals',
  },
  salesOf: {
    label: 'Whose sales',
    own: 'Their own',
    hint: 'In a team, their own sales count only if you choose them too. They see only the team’s total.',
  },
  minAmount: 'Least for a class',
  maxAmount: 'Most for a class',
  limitsHint: 'An empty class pays the least too, unless you set a minimum of heads.',
  templates: {
    salaried: 'Salaried',
    perClass: 'Per class',
    ptShare: 'PT share',
    copy: 'Copy from someone',
    perHead: 'Per head',
    renewals: 'New and renewals',
    assistant: 'Assistant',
    teamLead: 'Team lead',
  },
  rates: {
    newSales: { rate: 'Share of new sales', detail: 'Sales to members who have not held a pass here before' },
    renewals: { rate: 'Share of renewals', detail: 'Sales to members who have held a pass here before' },
    assistedClass: {
      rate: 'Pay per group class assisted',
      detail: 'For each group class that names them as an assistant',
    },
    assistedHour: { rate: 'Pay per hour assisted', detail: 'For the length of every class that they assist' },
    teamSales: {
      rate: 'Share of the team’s sales',
      detail: 'A share of the sales credited to the team, less refunds',
    },
  },
  team: 'The team',
} as const;
