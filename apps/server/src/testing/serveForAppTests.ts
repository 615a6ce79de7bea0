// The real server for the app's jest tests. Prints its address and people, and stops when its input closes.
import { MINUTE } from '@facility/domain/calendar';
import { startStudio } from './studio';

const studio = await startStudio();
const facility = await studio.facility({ name: 'Han River Yoga', lat: 37.501, lng: 127.0276 });
const yoga = await facility.classType({ name: 'Morning Flow' });
await facility.passType([yoga], { kind: 'oneTime' });
await facility.session(yoga, { startsAt: studio.clock.now() + 25 * MINUTE });

const people = [];
for (let count = 0; count < Number(process.argv[2]); count++) {
  people.push({ consumer: await studio.person(), manager: await facility.manager() });
}
const url = await studio.app.listen({ host: '127.0.0.1', port: 0 });
console.log(JSON.stringify({ url, now: studio.clock.now(), people }));
process.stdin.resume().on('end', () => process.exit());
