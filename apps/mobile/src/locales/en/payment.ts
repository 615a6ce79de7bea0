export const payment = {
  region: 'Payment',
  inProgress: 'Payment in progress',
  waiting: 'Waiting to hear about your payment for {{name}}. There is no need to pay again.',
  waitingOffline: 'You’re offline. How your payment for {{name}} ended will show once you are back.',
  anotherFirst: 'You can pay once your payment for {{name}} has ended.',
  booked: 'Your ticket is booked',
  bought: '{{name}} is yours',
  paid: 'Your payment went through. Tap to see it.',
  failed: '{{name}} was not bought',
  notMade: 'The payment was not made, and nothing was charged. Try again.',
  dismiss: 'Dismiss',
} as const;
