import { fireEvent, screen } from '@testing-library/react-native';
import { useSession } from '../../session/store';
import {
  answerWith,
  elapse,
  launch,
  openApp,
  openKiosk,
  press,
  PROFILE,
  requestsTo,
  see,
  waitForScreen,
} from '../../testing/openApp';

const SIGN_IN = '/facilities/facility/kiosk/sign-in';
const welcome = (maskedName) => ({ outcome: 'checkedIn', maskedName, className: 'Yoga', startTime: '09:20' });
const LIST = { outcome: 'choose', candidates: [{ ...welcome('김*수'), bookingId: 'b1', phoneEnding: null }] };
const refusal = (status, code, message = 'No.') => Response.json({ code, message }, { status });
const sent = () => requestsTo('/checkin').map(([, { body }]) => JSON.parse(body));

/** A path's answer may also be a function, which gives the whole response. */
function serve(answers) {
  const server = answerWith({
    '/kiosk': { facilityId: 'facility', facilityName: 'Han River Yoga' },
    ...answers,
  });
  const plain = fetch.getMockImplementation();
  fetch.mockImplementation(async (url, request) => {
    const answer = server[new URL(url).pathname];
    return typeof answer === 'function' ? answer(request) : plain(url, request);
  });
  return server;
}

const slowly = (answerFor) => (request) =>
  new Promise((done) => setTimeout(() => done(Response.json(answerFor(JSON.parse(request.body)))), 3000));

async function enter(digits) {
  for (const digit of digits) await press(digit);
  await press('Check in');
}

/** As a scanner does, the keys add to whatever the hidden field holds. */
async function scan(code) {
  const field = () => screen.getByLabelText('Keyboard or scanner');
  for (const key of code) fireEvent.changeText(field(), field().props.value + key);
  fireEvent(field(), 'submitEditing', { nativeEvent: { text: field().props.value } });
  await waitForScreen();
}

async function signIn() {
  await press('Staff sign-in');
  fireEvent.changeText(screen.getByLabelText(/phone.*e-mail/i), 'someone@example.com');
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
  await press('Sign in');
}

beforeEach(() => jest.useFakeTimers());

test('a second tap on Check in leaves the welcome', async () => {
  serve({ '/checkin': welcome('김*수') });
  await openKiosk();
  await enter('5678');
  await press('Check in');
  await see('Welcome, 김*수');
  expect(screen.queryByText('Enter all four digits.')).toBeNull();
  expect(sent()).toHaveLength(1);

  await enter('567');
  await see('Enter all four digits.');
  await press('8');
  expect(screen.queryByText('Enter all four digits.')).toBeNull();
});

test('with a slow server, everyone in the queue is sent once and answered', async () => {
  serve({ '/checkin': slowly(({ code, last4 }) => welcome(code ?? last4)) });
  await openKiosk();
  for (const code of ['CIA', 'CIB', 'CIB', 'CIC']) await scan(code);
  await enter('5678');
  await elapse(3000);
  expect(sent()).toEqual([{ code: 'CIA' }, { code: 'CIB' }, { code: 'CIC' }, { last4: '5678' }]);
  for (const name of ['CIA', 'CIB', 'CIC', '5678']) await see(`Welcome, ${name}`);
});

test('a list of one name waits for a tap, which no scroll view takes from it', async () => {
  const server = serve({ '/checkin': LIST });
  await openKiosk();
  await enter('5678');
  await press('None of these');
  await see('Please ask at the desk');
  await enter('5678');

  // Android 7 to 10 count the hidden field's focus as an open keyboard, and by default a tap only closes that.
  const scrollers = [];
  for (let view = screen.getByText('김*수'); view; view = view.parent) {
    if (view.type === 'RCTScrollView') scrollers.push(view.props.keyboardShouldPersistTaps);
  }
  expect(new Set(scrollers)).toEqual(new Set(['handled']));

  server['/checkin'] = welcome('김*수');
  await press(/김\*수/);
  await see('Welcome, 김*수');
  expect(sent().at(-1)).toEqual({ last4: '5678', bookingId: 'b1' });
});

test('a visitor’s sign-in is refused, no sample account is offered, and the kiosk comes back', async () => {
  serve({
    '/config': {
      signInChannels: [],
      sampleAccounts: [{ role: 'operator', name: 'Olivia Sample', contact: 'o' }],
    },
    '/auth/otp/request': { sentTo: 'someone@example.com' },
    [SIGN_IN]: () => refusal(403, 'notStaff', 'Only staff.'),
  });
  await openKiosk();
  await press('Staff sign-in');
  expect(screen.queryByText('Olivia Sample')).toBeNull();
  await press('Back to kiosk');
  await signIn();
  await see('Only staff.');
  await elapse(3 * 60_000);
  await see('Last 4 digits');
  expect(requestsTo('/auth/otp/verify')).toEqual([]);
});

test('a kiosk follows a new name, says when it has stopped, and stays locked until staff sign in', async () => {
  const server = serve({
    '/auth/otp/request': { sentTo: 'someone@example.com' },
    [SIGN_IN]: { token: 'staff', refreshToken: 'refresh', role: 'instructor' },
  });
  await openKiosk();
  server['/kiosk'] = { facilityId: 'facility', facilityName: 'Riverside' };
  await elapse(60_000);
  await see('Riverside');

  server['/kiosk'] = () => refusal(401, 'signInRequired');
  await elapse(60_000);
  await see('This kiosk has stopped');
  screen.unmount();
  await launch();
  await see('no longer runs this facility');

  await signIn();
  expect(useSession.getState()).toMatchObject({ role: 'instructor', chosenFacilityId: 'facility' });
  expect(useSession.getState().kiosk).toBeUndefined();
});

test('a stopped kiosk whose facility is gone can be left', async () => {
  serve({
    '/kiosk': () => refusal(401, 'signInRequired'),
    '/facilities/facility': () => refusal(404, 'notFound'),
  });
  await openKiosk();
  await press('Leave kiosk mode');
  await see('Send code');
});

test('opened offline, the member’s screen names their digits for the keypad', async () => {
  serve({
    '/me': { ...PROFILE, phoneLast4: '5678' },
    '/bookings/b1/code': () => Promise.reject(new TypeError('Network request failed')),
  });
  await openApp('/app/bookings/b1/check-in');
  await see("You're offline");
  await see('Enter 5678');
});
