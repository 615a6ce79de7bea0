import { onTestFinished } from 'vitest';
import { runDueJobs } from '../../../records/jobs/runner';
import { studioForTest } from '../../../testing/forTest';
import { liveServices, startGateway, startMailServer } from '../../../testing/senders';
import { givenShop } from '../../bookings/testing/shop';
import { JOB_HANDLERS } from '../../jobHandlers';

/** A facility on a live server, with tomorrow's Yoga. `texts` is `SMS_MESSAGES`. */
export async function givenLiveShop({ texts = false, row = {} } = {}) {
  const [mail, sms] = [await startMailServer(), await startGateway()];
  const studio = await studioForTest({ services: liveServices({ mail, sms: texts ? sms : undefined }) });
  onTestFinished(() => Promise.all([mail.close(), sms.close()]).then(() => {}));
  const shop = await givenShop(studio, row);
  const session = await shop.session(shop.yoga, { capacity: 100 });
  const logged = [];
  const runner = {
    context: studio.context,
    handlers: JOB_HANDLERS,
    report: (error) => logged.push(error.message),
  };
  const list = async (show = 'all') =>
    (await shop.owner.get(`${shop.path}/messages?show=${show}&limit=200`)).items;

  return {
    ...{ mail, sms, studio, shop, session, logged, runner, list },
    /** A record that staff made, with a seat in `at`. It is nobody's own. */
    async booked(name, contacts, at = session) {
      const [email, contactPhone] = [true, false].map((isMail) =>
        contacts.find((one) => one.includes('@') === isMail),
      );
      const member = await shop.owner.post(`${shop.path}/members`, { name, email, contactPhone });
      const pass = await shop.pass(member, shop.tenPass);
      await shop.booking(pass, at);
      return { ...member, pass };
    },
    cancel: (which = session) => shop.owner.post(`${shop.path}/sessions/${which.id}/cancel`, {}),
    /** Runs jobs until none is due. */
    async send() {
      const due = () =>
        studio.db.selectFrom('jobs').select('id').where('runAt', '<=', studio.clock.now()).execute();
      while ((await due()).length > 0) await runDueJobs(runner);
    },
    sentTo: () => mail.inbox.flatMap(({ to }) => to).sort(),
    deliveries: async () =>
      Object.fromEntries((await list()).reverse().map(({ name, delivery }) => [name, delivery])),
  };
}
