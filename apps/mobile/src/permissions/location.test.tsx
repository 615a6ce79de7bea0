import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import ImagePicker from 'expo-image-picker/src/ExponentImagePicker';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { useForm } from '../forms';
import { Themed } from '../theme/Themed';
import { pickPhotos, PositionField } from '.';
import { DENIED, DENIED_ONCE, fakePhone, fixAt, GRANTED, UNDETERMINED } from '../testing/fakePhone';
import { answerWith, elapse, openApp, press, see, waitForScreen } from '../testing/openApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {},
}));

const isIos = Platform.OS === 'ios';
const HERE = { lat: 37.49791, lng: 127.02763 };
const facility = (name, lat) => ({
  ...{ id: name, name, lat, lng: HERE.lng, areaText: 'Seoul', sports: ['yoga'], currency: 'KRW' },
  ...{ rating: null, lowestTicketPrice: null, coverPhotoId: null },
});
const BY_NAME = ['Studio Far', 'Studio Near'];
const BY_DISTANCE = ['Studio Near', 'Studio Far'];
const order = () => screen.getAllByText(/^Studio /).map((text) => text.props.children);
const buttonNamed = (name) => screen.queryByRole('button', { name });

function setMapKey(hasKey) {
  const expoConfig = { extra: { hasMapKey: { [Platform.OS]: hasKey, [isIos ? 'android' : 'ios']: true } } };
  Constants.expoConfig = expoConfig;
}

function phoneAt(location) {
  const phone = fakePhone({ location });
  phone.currentPosition.mockResolvedValue(fixAt(HERE));
  return phone;
}

async function discover(items = [facility('Studio Far', 37.6), facility('Studio Near', 37.501)]) {
  answerWith({ '/facilities': { items, nextCursor: null } });
  await openApp('/app/discover');
  await screen.findAllByText(/^Studio /);
}

beforeEach(() => {
  jest.useFakeTimers();
  setMapKey(false);
  MapView.isBroken = false;
});

test('nothing is asked before the tap, a double tap asks once, and the return from the prompt asks nothing', async () => {
  const phone = phoneAt(UNDETERMINED);
  let answer;
  phone.replies.location = new Promise((resolve) => (answer = resolve));
  await discover();
  await phone.visitSettings();
  expect(phone.requests()).toEqual([]);
  expect(phone.currentPosition).not.toHaveBeenCalled();

  await press('Sort by distance');
  await press('Sort by distance');
  await act(async () => answer(GRANTED));
  await see('340 m');
  expect(order()).toEqual(BY_DISTANCE);
  expect(phone.requests()).toEqual(['location']);
  expect(JSON.stringify(fetch.mock.calls)).not.toMatch(/37\.49|127\.02/);
});

test('a grant in the system’s settings needs no second tap, and a revocation falls back', async () => {
  const phone = phoneAt(DENIED);
  await discover();
  expect(buttonNamed('Open settings')).toBeNull();
  await press('Sort by distance');
  await press('Open settings');
  expect(phone.openSettings).toHaveBeenCalledTimes(1);

  await phone.visitSettings(() => (phone.answers.location = GRANTED));
  await see('Nearest first');
  expect(order()).toEqual(BY_DISTANCE);
  await phone.visitSettings(() => (phone.answers.location = DENIED));
  expect(order()).toEqual(BY_NAME);
  expect(screen.queryByText(/340 m/)).toBeNull();
});

if (isIos) {
  test('iOS: one refusal is final', async () => {
    phoneAt(UNDETERMINED);
    await discover();
    await press('Sort by distance');
    await see('Location access is off for this app');
    expect(buttonNamed('Open settings')).toBeOnTheScreen();
    expect(buttonNamed('Sort by distance')).toBeNull();
  });

  test('iOS: Location Services being off reads as denied, and is told apart', async () => {
    const phone = phoneAt(DENIED);
    phone.locationServices = false;
    await discover();
    await press('Sort by distance');
    await see('Location is off for the whole device');
    expect(phone.requests()).toEqual([]);
  });
} else {
  test('Android: the first refusal leaves the control, and the second offers settings', async () => {
    const phone = phoneAt(UNDETERMINED);
    phone.replies.location = DENIED_ONCE;
    await discover();
    await press('Sort by distance');
    await see('Facilities are listed by name');
    expect(buttonNamed('Open settings')).toBeNull();
    expect(phone.requests()).toHaveLength(1);

    phone.replies.location = DENIED;
    await press('Sort by distance');
    await phone.visitSettings();
    expect(buttonNamed('Open settings')).toBeOnTheScreen();
    expect(phone.requests()).toHaveLength(2);
  });

  test('Android: "cannot ask again" after a dismissed dialog or a lapsed one-time grant is not believed', async () => {
    const phone = phoneAt(GRANTED);
    await discover();
    await phone.visitSettings(() => (phone.answers.location = DENIED));
    expect(buttonNamed('Open settings')).toBeNull();
    phone.replies.location = GRANTED;
    await press('Sort by distance');
    await see('Nearest first');
  });

  test('Android: granted with the service off reads no position, and follows the quick settings', async () => {
    const phone = phoneAt(GRANTED);
    phone.locationServices = false;
    await discover();
    await press('Sort by distance');
    await press('Open settings');
    expect(phone.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
    expect(phone.currentPosition).not.toHaveBeenCalled();

    phone.locationServices = true;
    await phone.closeQuickSettings();
    await see('Nearest first');
    expect(phone.currentPosition).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });
}

test('a rejected position read falls back, and can be tried again', async () => {
  const phone = phoneAt(GRANTED);
  phone.currentPosition.mockRejectedValueOnce(
    new Error('Location request failed due to unsatisfied device settings'),
  );
  await discover();
  await see('No position was found');
  expect(order()).toEqual(BY_NAME);
  await press('Try again');
  expect(order()).toEqual(BY_DISTANCE);
});

const APPROXIMATE = {
  ...GRANTED,
  ...(isIos ? { ios: { accuracy: 'reduced' } } : { android: { accuracy: 'coarse' } }),
};

test('approximate location gives rounded distances, and no upgrade is asked for', async () => {
  const phone = phoneAt(APPROXIMATE);
  await discover();
  await see('about 1 km');
  expect(buttonNamed('Sort by distance')).toBeNull();
  expect(phone.requests()).toEqual([]);
});

test('a position that hangs leaves the list by name, and is given up after five seconds', async () => {
  fakePhone({ location: GRANTED });
  await discover();
  expect(order()).toEqual(BY_NAME);
  await elapse(4000);
  expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  await elapse(1000);
  expect(screen.getByText(/No position was found/)).toBeOnTheScreen();
});

test('the last known position sorts the list while a fresh one hangs', async () => {
  fakePhone({ location: GRANTED }).lastKnownPosition.mockResolvedValue(fixAt(HERE));
  await discover();
  expect(order()).toEqual(BY_DISTANCE);
  await elapse(6000);
  expect(order()).toEqual(BY_DISTANCE);
});

describe('the map', () => {
  test('is never mounted without this platform’s key', async () => {
    phoneAt(GRANTED);
    await discover();
    await press('Show map');
    await see('without a Google Maps key');
    expect(screen.queryByTestId('map')).toBeNull();
    expect(order()).toEqual(BY_DISTANCE);
  });

  test('shows facilities without location, and the user only once it is granted', async () => {
    setMapKey(true);
    const phone = phoneAt(UNDETERMINED);
    await discover();
    await press('Show map');
    expect(screen.getAllByTestId('marker')).toHaveLength(2);
    expect(screen.getByTestId('map').props.showsUserLocation).toBe(false);
    await phone.visitSettings(() => (phone.answers.location = GRANTED));
    expect(screen.getByTestId('map').props.showsUserLocation).toBe(true);
    expect(phone.requests()).toEqual([]);
  });

  test('marks only the places nearest to where it looks, of 2,000', async () => {
    setMapKey(true);
    phoneAt(UNDETERMINED);
    await discover(
      Array.from({ length: 2000 }, (_, index) => facility(`Studio ${index}`, 36 + index / 1000)),
    );
    await press('Show map');
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { latitude: 36, longitude: HERE.lng });
    const marked = screen.getAllByTestId('marker').map((marker) => marker.props.title);
    expect([marked.length, marked[0]]).toEqual([150, 'Studio 0']);
  });

  test.each(['never loads', 'throws'])('gives way to the list when it %s', async (fault) => {
    setMapKey(true);
    phoneAt(UNDETERMINED);
    MapView.isBroken = fault === 'throws';
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    await discover();
    await press('Show map');
    await elapse(15_000);
    logged.mockRestore();
    await see('The map could not be loaded');
    expect(order()).toEqual(BY_NAME);
  });

  test('stays once it has loaded', async () => {
    setMapKey(true);
    phoneAt(UNDETERMINED);
    await discover();
    await press('Show map');
    fireEvent(screen.getByTestId('map'), 'mapLoaded');
    await elapse(20_000);
    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('a facility’s position', () => {
  function Form() {
    return (
      <PositionField
        form={useForm({ defaults: { position: null }, onSubmit: async () => {} })}
        name="position"
      />
    );
  }
  const field = () => screen.getByLabelText('Position');
  const open = () => {
    render(<Form />, { wrapper: Themed });
    return waitForScreen();
  };

  test('is read only on the tap, and never from an old fix', async () => {
    const phone = phoneAt(APPROXIMATE);
    phone.lastKnownPosition.mockResolvedValue(fixAt({ lat: 1, lng: 1 }));
    await open();
    expect(phone.currentPosition).not.toHaveBeenCalled();
    await press('Use my location');
    expect(field()).toHaveDisplayValue('37.49791, 127.02763');
    await see('Check the position before you save it');
  });

  test('is filled in on the return from the system’s settings', async () => {
    const phone = phoneAt(DENIED);
    await open();
    await press('Use my location');
    await see('can be typed or pasted');
    await phone.visitSettings(() => (phone.answers.location = GRANTED));
    await waitForScreen();
    expect(field()).toHaveDisplayValue('37.49791, 127.02763');
  });

  test('once typed, is not replaced by a later grant', async () => {
    const phone = phoneAt(DENIED);
    await open();
    await press('Use my location');
    fireEvent.changeText(field(), '35.1, 129.0');
    await phone.visitSettings(() => (phone.answers.location = GRANTED));
    await waitForScreen();
    expect(field()).toHaveDisplayValue('35.1, 129.0');
  });

  test('can be pinned on the map with location refused', async () => {
    setMapKey(true);
    const phone = phoneAt(DENIED);
    await open();
    fireEvent.press(screen.getByTestId('map'), {
      nativeEvent: { coordinate: { latitude: 35.1, longitude: 129 } },
    });
    await waitForScreen();
    expect(field()).toHaveDisplayValue('35.10000, 129.00000');
    expect(phone.requests()).toEqual([]);
  });
});

test('picking photos asks for no permission', async () => {
  const picker = Object.assign(ImagePicker, {
    requestMediaLibraryPermissionsAsync: jest.fn(),
    launchImageLibraryAsync: async () => ({ canceled: false, assets: [{ uri: 'file:a', base64: 'AA' }] }),
  });
  expect(await pickPhotos(3)).toEqual([{ uri: 'file:a', base64: 'AA' }]);
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});
