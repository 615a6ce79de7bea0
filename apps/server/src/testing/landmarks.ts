import { addMonths, monthOf } from '@facility/domain/calendar';
import type { Client } from './client';

/** One of each thing that an address can name, in a studio that has been running: found through the API. */
export async function findLandmarks(owner: Client, member: Client) {
  const [{ facilityId, today }] = (await owner.get('/me')).workplaces;
  const path = `/facilities/${facilityId}`;
  const first = async (client: Client, url: string) => (await client.get(url)).items[0];
  const booking = await first(member, '/me/bookings?when=past');
  const passes: { id: string; memberId: string; kind: string }[] = (await member.get('/me/memberships'))
    .items;
  const passTypes: { id: string; kind: string }[] = (await owner.get(`${path}/pass-types`)).items;
  const month = addMonths(monthOf(today), -1);
  const [{ instructorId }] = (await owner.get(`${path}/settlement/${month}`)).instructors;
  const inquiry = await member.post(`/me/inquiries/${facilityId}`, { body: 'Is there parking?' });
  const list = { fileName: 'members.csv', base64: btoa('Name,Phone\nAna Sample,\nBo Sample,123') };
  // The benchmark also starts earlier versions, which import nothing.
  const { body: draft } = await owner.try.post(`${path}/imports`, list);
  return {
    importId: draft.id,
    facilityId,
    today,
    month,
    instructorId,
    lineId: (await owner.get(`${path}/settlement/${month}/statements/${instructorId}`)).lines[0].id,
    ruleId: (await owner.get(`${path}/instructors/${instructorId}/pay`)).timelines[0].id,
    kind: 'uncreditedSale',
    memberId: passes[0]?.memberId,
    membershipId: passes[0]?.id,
    bookingId: booking.id,
    sessionId: booking.session.id,
    paymentId: (await first(owner, `${path}/settlement/${month}/income?group=sales`)).paymentId,
    passTypeId: passTypes.find(({ kind }) => kind !== 'oneTime')?.id,
    classTypeId: (await first(owner, `${path}/class-types`)).id,
    inquiryId: inquiry.id,
  } as Record<string, string> & Record<'facilityId' | 'today' | 'month', string>;
}

export type Landmarks = Awaited<ReturnType<typeof findLandmarks>>;

/** Puts landmarks in place of an address's `:names`. */
export const fillIn = (address: string, landmarks: Landmarks): string =>
  address.replace(/:([a-z]\w*)/g, (_match, name: string) => {
    const value = landmarks[name];
    if (!value) throw new Error(`Nothing to put for :${name} in ${address}`);
    return value;
  });
