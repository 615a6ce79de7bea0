import { linkingFor } from './linking';

const VIEWERS = {
  operator: { role: 'operator', facility: {} },
  desk: { role: 'operator', facility: { deskOnly: true } },
  instructor: { role: 'instructor', facility: {} },
  member: { role: 'member' },
};

/** The tab and the screens above it, each with its parameters' values. */
function stackAt(who, address) {
  const { getStateFromPath, config } = linkingFor(VIEWERS[who]);
  const [tabs, ...above] = getStateFromPath(`/app/${address}`, config).routes;
  return [...tabs.state.routes, ...above]
    .map(({ name, params = {} }) => [name, ...Object.values(params)].join(' '))
    .join(' > ');
}

test.each([
  ['operator', 'members', 'Members'],
  ['operator', 'kiosk', 'Dashboard > Kiosk'],
  ['operator', 'sessions/s', 'Schedule > SessionDetail s'],
  ['operator', 'sales/p', 'Members > SaleDetail p'],
  ['operator', 'member-passes/m/refund', 'Members > PassDetail m > RefundPass m'],
  ['operator', 'staff/i/pay/rule?change=r', 'Settings > Staff > InstructorPay i > PayRule i r'],
  ['operator', 'staff/i/availability', 'Settings > Timetable i > InstructorAvailability i'],
  ['operator', 'settlement/2026-08/income', 'Settlement 2026-08 > Income 2026-08'],
  ['desk', 'balances', 'Dashboard > Balances'],
  ['desk', 'settlement/2026-08/income', 'Dashboard > Income 2026-08'],
  ['instructor', 'staff/i/pay', 'Timetable i > InstructorPay i'],
  ['member', 'bookings/b/check-in', 'Bookings > BookingDetail b > CheckInCode b'],
  ['member', 'facilities/f/slots?day=d', 'Discover > FacilityDetail f > SlotPicker f d'],
])('for the %s, %s opens as %s', (who, address, stack) => {
  expect(stackAt(who, address)).toBe(stack);
});
