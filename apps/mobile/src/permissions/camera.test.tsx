import { act, fireEvent, screen } from '@testing-library/react-native';
import { setSwitch } from './switches';
import { DENIED, fakePhone, GRANTED } from '../testing/fakePhone';
import {
  answerWith,
  elapse,
  launch,
  openKiosk,
  press,
  requestsTo,
  see,
  showCamera,
} from '../testing/openApp';

const WELCOME = { outcome: 'checkedIn', maskedName: '김*수', className: 'Yoga', startTime: '09:20' };
const sent = () => requestsTo('/checkin').map(([, { body }]) => JSON.parse(body));

async function checkInByKeypad() {
  for (const digit of '5678') await press(digit);
  await press('Check in');
  await see('Welcome, 김*수');
  expect(sent()).toEqual([{ last4: '5678' }]);
}

beforeEach(() => {
  jest.useFakeTimers();
  answerWith({ '/checkin': WELCOME });
});

test('the camera stays off until the tap, even when it is granted', async () => {
  const phone = fakePhone({ camera: GRANTED });
  await openKiosk();
  expect(screen.queryByTestId('camera')).toBeNull();
  await press('Scan QR code');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  expect(phone.requests()).toEqual([]);
});

test('a code that fires every 500 ms checks in once, and counts again after being put away', async () => {
  fakePhone({ camera: GRANTED });
  await openKiosk();
  await press('Scan QR code');
  for (let frame = 0; frame < 30; frame++) {
    await showCamera('CODE');
    await elapse(500);
  }
  expect(sent()).toEqual([{ code: 'CODE' }]);
  await showCamera('NEXT');
  await elapse(6000);
  await showCamera('CODE');
  expect(sent().map(({ code }) => code)).toEqual(['CODE', 'NEXT', 'CODE']);
});

test('a camera that fails to start shows the cause, and the keypad works', async () => {
  fakePhone({ camera: GRANTED });
  await openKiosk();
  await press('Scan QR code');
  const camera = await screen.findByTestId('camera');
  await act(async () => camera.props.onMountError({ nativeEvent: { message: 'Camera is in use' } }));
  await see('The camera could not start (Camera is in use)');
  await checkInByKeypad();
  await press('Try again');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a refusal leaves the keypad, and a grant that kills the app needs no second tap', async () => {
  const phone = fakePhone();
  await openKiosk();
  await press('Scan QR code');
  await checkInByKeypad();
  await press('Open settings');
  screen.unmount();

  phone.answers.camera = GRANTED;
  await launch();
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  await phone.visitSettings(() => (phone.answers.camera = DENIED));
  expect(screen.queryByTestId('camera')).toBeNull();
  expect(phone.requests()).toEqual(['camera']);
});

test('a visitor cannot undo the operator’s switch', async () => {
  const phone = fakePhone();
  setSwitch('camera', false);
  await openKiosk();
  await press('Scan QR code');
  await see('switched off');
  expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  expect(phone.requests()).toEqual([]);
});

test('a scanner that types works without the camera, and the kiosk clears itself', async () => {
  fakePhone({ camera: DENIED });
  await openKiosk();
  fireEvent(screen.getByLabelText('Keyboard or scanner'), 'submitEditing', {
    nativeEvent: { text: '12CI0F' },
  });
  await see('Welcome');
  expect(sent()).toEqual([{ code: 'CI0F' }]);
  await elapse(5000);
  expect(screen.queryByText(/Welcome/)).toBeNull();

  await press('7');
  expect(screen.getByLabelText('Digits entered: 7')).toBeOnTheScreen();
  await elapse(20_000);
  expect(screen.queryByLabelText('Digits entered: 7')).toBeNull();
});
