import sharp from 'sharp';
import { newId } from '../../database/ids';
import { ADMINISTRATOR } from '../../testing/studio';
import type { Studio } from '../../testing/studio';

const PHOTO = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

/** A facility that holds one of everything, with each id under the name that requests give it. */
export async function fullFacility(studio: Studio) {
  const facility = await studio.facility();
  const { owner, path } = facility;
  const add = async (url: string, body: object) => (await owner.post(path + url, body)).id;
  const [manager, instructor, member, otherMember] = [
    await facility.manager(),
    await facility.instructor(),
    await facility.member(),
    await facility.member(),
  ];
  const [classType, space] = [
    await facility.classType(),
    await facility.classType({ name: 'Room', kind: 'space' }),
  ];
  const passType = await facility.passType([classType, space]);
  const pass = await facility.pass(member, passType, {
    sale: { instructorId: instructor.id },
    ...{ value: passType.price + 1, writtenOff: 1 },
  });
  const writeOff = { id: newId(), saleId: pass.purchaseId, amount: 1, reason: 'Odd' };
  await studio.db
    .insertInto('writeOffs')
    .values({ ...writeOff, createdBy: owner.userId, createdAt: studio.clock.now() })
    .execute();
  const assistant = await facility.instructor();
  const session = await facility.session(classType, { instructorId: instructor.id });
  const booking = await facility.booking(pass, session);
  const rule = await facility.payRule(instructor, { kind: 'base', amount: 900_000 });
  const month = facility.today().slice(0, 7);
  const statement = `/settlement/${month}/statements/${instructor.id}`;
  const frozen = await owner.post(`${path}/memberships/${pass.id}/freezes`, {
    startsOn: '2026-11-01',
    endsOn: '2026-11-05',
  });
  const alertId = newId();
  await studio.db
    .insertInto('alerts')
    .values({
      id: alertId,
      actionId: alertId,
      facilityId: facility.id,
      audience: 'member',
      recipientId: member.id,
      kind: 'reply',
      createdAt: studio.clock.now(),
      delivery: 'notSent',
    })
    .execute();
  const reviewId = newId();
  const about = {
    facilityId: facility.id,
    instructorId: instructor.id,
    memberId: member.id,
    bookingId: booking.id,
  };
  await studio.db
    .insertInto('reviews')
    .values({ id: reviewId, ...about, stars: 4, body: 'Good', createdAt: studio.clock.now() })
    .execute();
  const place = { id: newId(), facilityId: facility.id, memberId: member.id, membershipId: pass.id };
  const awaited = await facility.session(classType, { day: '2026-09-25' });
  await studio.db
    .insertInto('waitlist')
    .values({ ...place, sessionId: awaited.id, turn: 1, joinedBy: member.userId, createdAt: 0 })
    .execute();
  const jobId = newId();
  await studio.db
    .insertInto('jobs')
    .values({
      ...{ id: jobId, kind: 'purchase', subjectId: pass.purchaseId, facilityId: facility.id },
      ...{ details: 'null', stopped: 'gaveUp', dueSince: 0, createdAt: studio.clock.now() },
    })
    .execute();
  const closureId = newId();
  await studio.db
    .insertInto('closures')
    .values({
      ...{
        id: closureId,
        facilityId: facility.id,
        startsOn: '2026-12-24',
        endsOn: '2026-12-26',
        extendsPasses: 0,
      },
      ...{ createdAt: 0, actionId: closureId, userId: owner.userId, actedAt: 0, members: 0, finishedAt: 0 },
    })
    .execute();
  // Not uploaded, since that starts a process, and the tests make hundreds of these facilities.
  const [photoId, bytes] = [newId(), await PHOTO];
  await studio.db
    .insertInto('photos')
    .values({ id: photoId, facilityId: facility.id, mediaType: 'image/png', bytes, createdAt: 0 })
    .execute();

  const importId = newId();
  const counts = {
    newMembers: 0,
    newPasses: 0,
    knownMembers: 0,
    knownPasses: 0,
    leftOut: 0,
    problems: 0,
    toCheck: 0,
  };
  await studio.db
    .insertInto('imports')
    .values({
      ...{
        id: importId,
        facilityId: facility.id,
        userId: owner.userId,
        fileName: 'members.csv',
        state: 'done',
      },
      ...{ revision: 1, counts: JSON.stringify(counts), batches: 0, createdAt: studio.clock.now() },
    })
    .execute();

  const ids = {
    importId,
    facilityId: facility.id,
    managerId: manager.id,
    instructorId: instructor.id,
    memberId: member.id,
    otherId: await add('/members', { name: 'Duplicate' }),
    classTypeId: classType.id,
    classTypeIds: classType.id,
    allowedClassTypeIds: classType.id,
    spaceId: space.id,
    passTypeId: passType.id,
    membershipId: pass.id,
    paymentId: pass.purchaseId,
    saleId: pass.purchaseId,
    writeOffId: writeOff.id,
    sessionId: session.id,
    bookingId: booking.id,
    bookingIds: booking.id,
    ruleIds: rule.id,
    salesOf: instructor.id,
    assistantIds: assistant.id,
    freezeId: frozen.freezes[0].id,
    throughId: alertId,
    jobId,
    closureId,
    placeId: place.id,
    reviewId,
    levelId: await add('/levels', { name: 'Gold', mileageRatePct: 2 }),
    couponId: await add('/coupons', {
      name: 'Welcome',
      memberId: member.id,
      discountPct: 5,
      expiresOn: '2026-12-31',
    }),
    noticeId: await add('/notices', { title: 'Closed', body: 'On Monday' }),
    photoId,
    expenseId: await add(`/settlement/${month}/expenses`, { label: 'Rent', amount: 1000 }),
    advanceId: await add(`${statement}/advances`, { amount: 1000, paidOn: facility.today() }),
    adjustmentId: await add(`${statement}/adjustments`, { amount: 1000, reason: 'Bonus' }),
    inquiryId: (await member.post(`/me/inquiries/${facility.id}`, { body: 'Hello' })).id,
  };
  const [{ id: lineId }] = (await owner.get(path + statement)).lines;

  /** Good values for the other fields that a schema's own limits are not enough to make up. */
  const values = {
    ...ids,
    month,
    lineId,
    reportId: newId(),
    base64: bytes.toString('base64'),
    key: 'a-key-never-sent',
    amount: 1000,
    timeZone: 'Asia/Seoul',
    contact: 'someone@example.com',
    startTime: '15:00',
    startsOn: '2026-09-01',
    rules: [{ kind: 'base', amount: 1000, startsOn: '2026-09-01' }],
    start: '09:00',
    end: '10:00',
    startsAt: '2026-09-20T03:00:00.000Z',
    last4: member.contact.slice(-4),
  };
  const kiosk = async () => {
    const issuer = await facility.manager();
    const { token } = await issuer.post(`${path}/kiosk`);
    return { ...studio.clientWith(token), token, userId: issuer.userId };
  };
  return {
    facility,
    owner,
    manager,
    instructor,
    member,
    otherMember,
    kiosk,
    administrator: () => studio.person(ADMINISTRATOR),
    classType,
    passType,
    pass,
    ids,
    values,
  };
}

export type FullFacility = Awaited<ReturnType<typeof fullFacility>>;

/** Someone whom the route's rule lets in. */
export const rightfulCaller = async (place: FullFacility, access: string) =>
  access === 'kiosk' || access === 'administrator'
    ? place[access]()
    : ['public', 'signedIn'].includes(access)
      ? place.member
      : place.owner;
