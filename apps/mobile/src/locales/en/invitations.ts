export const invitations = {
  title: 'Invitations',
  as: { manager: 'Manager', instructor: 'Instructor' },
  hint: 'Join only a facility that you know. If you decline, it is not told.',
  join: 'Join',
  joinNamed: 'Join {{name}}',
  decline: 'Decline',
  declineNamed: 'Decline {{name}}',
  declineTitle: 'Decline to work at {{name}}?',
  declineMessage: 'To join later, you would have to be added again.',
  offer: {
    title: 'You are offered this facility',
    message: 'Its owner wants to hand {{name}} over to you. Nothing changes unless you accept.',
    accept: 'Accept',
    question: 'Become the owner of {{name}}?',
    consequence:
      'Its owner stays on as a manager. You could not delete your account without first handing it over or closing it.',
    confirm: 'Become the owner',
    accepted: 'You now own this facility.',
    declined: 'You declined the offer.',
  },
} as const;
