export const frontDesk = {
  role: 'Front desk',
  closed: 'Only the owner or a manager can open this page',
  toDashboard: 'Go to the dashboard',
};
