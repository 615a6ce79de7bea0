import type { ClockTime, Day, WeeklyBlock } from '@facility/domain/calendar';
import { parseContact } from '@facility/domain/contact';
import { found } from '@facility/domain/refusal';
import type { Role } from '@facility/domain/vocabulary';
import { instantOf } from '@facility/domain/zones';
import type { Context } from '../context';
import { keepPhoto } from '../features/facilities/photos';
import type { NewFacility } from '../features/facilities/schemas';
import { createFacility } from '../features/facilities/setup';
import { staffActor } from '../http/access';
import type { StaffActor } from '../http/access';
import { signIn } from '../records/accounts/signIn';
import { changeProfile } from '../records/members/changeProfile';
import type { ManualClock } from '../services/clock';
import { drawPicture } from './pictures';
import type { Palette } from './pictures';

export const ZONE = 'Asia/Seoul';

/** A context whose clock the sample moves through the months. */
export interface Stage extends Context {
  clock: ManualClock;
  /** The real day. */
  today: Day;
  /** Seeded, so that the same date gives the same studio. */
  random(): number;
}

export const goTo = (stage: Stage, day: Day, time: ClockTime): void =>
  stage.clock.set(instantOf(day, time, ZONE));

export const weekly = (weekdays: number[], start: ClockTime, end: ClockTime): WeeklyBlock[] =>
  weekdays.map((weekday) => ({ weekday, start, end }));

export interface SamplePerson {
  role: Role;
  name: string;
  contact: string;
  kioskPhone?: string;
}

export async function signUp(
  stage: Stage,
  { role, name, contact, kioskPhone }: SamplePerson,
): Promise<string> {
  const { userId } = await signIn(stage, parseContact(contact), role);
  await stage.database.write((tx) => changeProfile(tx, userId, { name, kioskPhone }));
  return userId;
}

export async function openFacility(
  stage: Stage,
  owner: SamplePerson,
  details: Omit<NewFacility, 'timeZone' | 'currency'>,
  palette: Palette,
): Promise<StaffActor> {
  const userId = await signUp(stage, owner);
  const { id } = await createFacility(stage, { userId }, { ...details, timeZone: ZONE, currency: 'KRW' });
  const actor = found(await staffActor(stage, { access: 'owner' }, userId, id), 'facility');
  await keepPhoto(stage, actor, await drawPicture(palette));
  return actor;
}
