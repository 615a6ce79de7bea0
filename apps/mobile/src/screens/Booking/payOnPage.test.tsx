import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pay, usePayment } from '../../api/payment';
import { answerWith, elapse, openApp, press, requestsTo, see } from '../../testing/openApp';

const PAGE = 'https://pay.example/order';
const NOT_YET = { status: 'pending', receipt: null, failure: null };

/** Pays from the Bookings tab, and is answered with a page. */
async function givenPage(payUrl = PAGE) {
  jest.useFakeTimers();
  const opened = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue();
  const server = answerWith({ '/checkout': { ...NOT_YET, payUrl } });
  const answer = fetch.getMockImplementation();
  const refusals = { '/checkout': 'payOnPage', '/checkout/quote': 'sessionFull' };
  fetch.mockImplementation(async (url, { method }) => {
    const code = method === 'POST' && refusals[new URL(url).pathname];
    return code ? Response.json({ code, message: code }, { status: 402 }) : answer(url);
  });
  await openApp('/app/bookings');
  await act(() => pay({ passTypeId: 'p', slot: { sessionId: 's' } }, { name: 'Vinyasa', facilityId: 'f' }));
  await elapse(5000);
  return { server, opened };
}

test('the page opens once, can be opened again, and ends in the receipt', async () => {
  const { server, opened } = await givenPage();
  expect(JSON.parse(requestsTo('/checkout')[0][1].body).returnTo).toBe('phone');
  expect(opened.mock.calls).toEqual([[PAGE]]);
  await press(/^Finish your payment/);
  await press('Open the payment page');
  expect(opened).toHaveBeenCalledTimes(2);

  await press('Back');
  server['/checkout'] = { ...NOT_YET, status: 'paid', receipt: { bookingId: 'b', membershipId: 'm' } };
  await elapse(10_000);
  await see('Your ticket is booked');
});

test('giving up asks first, and then leaves no payment', async () => {
  const { server } = await givenPage();
  server['/checkout/give-up'] = {
    ...NOT_YET,
    status: 'failed',
    failure: { code: 'paymentTimedOut', message: '' },
  };
  await press(/^Finish your payment/);
  await press('Give up');
  expect(requestsTo('/checkout/give-up')).toEqual([]);
  await press('Give up');
  await elapse(10_000);
  expect([requestsTo('/checkout/give-up').length, usePayment.getState()]).toEqual([1, null]);
});

test('an address that is not a web page is never opened', async () => {
  const { opened } = await givenPage('otherapp://pay');
  await see('Payment in progress');
  expect(opened).not.toHaveBeenCalled();
});
