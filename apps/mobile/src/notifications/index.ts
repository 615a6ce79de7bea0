export { InboxButton } from './InboxButton';
export { RemindMe } from './RemindMe';
