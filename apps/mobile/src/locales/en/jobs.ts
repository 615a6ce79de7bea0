export const jobs = {
  title: 'Unfinished tasks',
  waiting: 'Some tasks could not be finished, and wait for your decision.',
  review: 'Review',
  none: 'Nothing waits for you',
  noneHint: 'A task that cannot be finished, such as a refund, shows here.',
  gaveUp: 'Gave up',
  restored: 'Restored',
  gaveUpWhy: 'This was tried again and again, without success.',
  restoredWhy: 'This was under way when the backup was taken, and may have been finished since.',
  reference: 'Reference: {{subjectId}}',
  resumed: 'The task goes on',
  dropped: 'Done. No money will move',
  droppedMessages: 'They will not be sent',
  kinds: {
    closure: {
      title: 'Closure: {{name}}',
      choice:
        'Some members have been told, and their passes are done. Either choice finishes the other passes. Choose whether those members are told too.',
      resume: 'Finish, and tell them',
      drop: 'Finish, without telling',
    },
    messages: {
      title: 'Messages not sent: {{name}}',
      choice:
        'They are in the app’s inbox, but were not sent by e-mail or text. Settings › Sent messages lists whom they are for.',
      resume: 'Send them now',
      drop: 'Do not send them',
    },
    import: {
      title: 'Import of {{name}}',
      choice:
        'Let it go on, or end it where it is. Whoever it has added stays, and importing the file again adds the rest. A file that was only previewed is dropped either way.',
      resume: 'Let it go on',
      drop: 'End it here',
    },
    purchase: {
      title: 'Purchase of {{name}}',
      choice:
        'The buyer has no pass or ticket for it. Give back whatever the payment service took, or leave the money as it is. If you leave it and they did pay, assign their pass at the desk.',
      resume: 'Give back any money',
      drop: 'Leave the money',
    },
    refund: {
      title: 'Refund of {{name}}',
      choice:
        'If the payment service confirms that it was paid, either choice records that. If not, send it, or cancel it and free the pass. Check with your provider before you cancel.',
      resume: 'Send the refund',
      drop: 'Cancel the refund',
    },
    scheduleChange: {
      title: 'Schedule change: {{name}}',
      choice:
        'Some of its sessions are done, and the rest cannot be booked until it is finished. Choose whether it also refunds the one-time tickets that it cancels. If not, their holders keep them.',
      resume: 'Finish, with refunds',
      drop: 'Finish, without refunds',
    },
    waitlist: {
      title: 'Waitlist of {{name}}',
      choice:
        'A seat may be free, and is being kept for those who wait. Give it to the first who can take it, or open it to everyone.',
      resume: 'Give the seat',
      drop: 'Open it to everyone',
    },
  },
} as const;
