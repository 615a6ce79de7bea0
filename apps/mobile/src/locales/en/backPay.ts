export const backPay = {
  title: 'Back pay',
  same: 'The month’s pay is the same at this rate.',
  earlier: 'This allows for {{amount}} of back pay, posted by {{name}} on {{day}}.',
  byHand:
    '{{name}} already corrected this month by {{amount}} on {{day}}: “{{reason}}”. Back pay comes on top of that.',
  total: 'Total',
  ask: 'Post this as back pay',
  askDetail: 'It goes on the statement for {{month}}. Locked statements stay as they are.',
  undo: 'To undo back pay, change the rate again from the same day, or delete the rate.',
  openCorrected: 'Open {{month}}',
  corrections: 'Corrected since',
  correctionsHint: 'These are paid with later statements, and are no part of this one or its exports.',
  postedIn: 'On the statement for {{month}}',
} as const;
