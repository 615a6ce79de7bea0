export const members = {
  noMatch: 'No members match',
  picker: { phoneEnding: 'Phone ends in {{digits}}', prompt: 'Type a member’s name to find them.' },
} as const;
