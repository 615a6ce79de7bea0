import { addDays } from '@facility/domain/calendar';
import type { ClockTime, Day } from '@facility/domain/calendar';
import { createClassType } from '../features/catalog/classTypes';
import { createPassType } from '../features/catalog/passTypes';
import type { NewClassType, NewPassType, PassTypeView } from '../features/catalog/schemas';
import { issueCoupon } from '../features/loyalty/coupons';
import { createLevel } from '../features/loyalty/levels';
import { createSessions } from '../features/schedule/createSessions';
import { addInstructor } from '../features/staff/addInstructor';
import type { NewInstructor } from '../features/staff/addInstructor';
import { addManager } from '../features/staff/managers';
import type { StaffActor } from '../http/access';
import { joinFacility } from '../records/staff/invitations';
import { INSTRUCTOR, OPERATOR } from './people';
import { openFacility, signUp, weekly } from './stage';
import type { Stage } from './stage';

export interface Studio {
  owner: StaffActor;
  classes: Record<'yoga' | 'pilates' | 'training' | 'room', string>;
  passes: Record<'ticket' | 'tenClasses' | 'month' | 'training', PassTypeView>;
  instructors: Record<'hana' | 'jun' | 'theo', string>;
  levelIds: string[];
}

async function addCatalog(stage: Stage, owner: StaffActor): Promise<Pick<Studio, 'classes' | 'passes'>> {
  const classType = async (input: NewClassType): Promise<string> =>
    (await createClassType(stage, owner, input)).id;
  const passType = (input: NewPassType): Promise<PassTypeView> => createPassType(stage, owner, input);
  const classes = {
    yoga: await classType({
      name: 'Vinyasa Yoga',
      sport: 'yoga',
      kind: 'group',
      capacity: 12,
      colour: 'violet',
    }),
    pilates: await classType({
      name: 'Reformer Pilates',
      sport: 'pilates',
      kind: 'group',
      capacity: 8,
      minutes: 50,
      colour: 'teal',
    }),
    training: await classType({
      name: 'Personal Training',
      sport: 'fitness',
      kind: 'private',
      capacity: 1,
      colour: 'pink',
    }),
    room: await classType({
      name: 'Practice Room',
      sport: 'yoga',
      kind: 'space',
      capacity: 1,
      colour: 'amber',
    }),
  };
  const group = [classes.yoga, classes.pilates];
  await passType({
    name: 'Room for an hour',
    kind: 'oneTime',
    price: 15_000,
    allowedClassTypeIds: [classes.room],
  });
  await passType({
    name: 'Trial lesson',
    kind: 'oneTime',
    price: 60_000,
    allowedClassTypeIds: [classes.training],
  });
  const passes = {
    ticket: await passType({
      name: 'Drop-in class',
      kind: 'oneTime',
      price: 28_000,
      allowedClassTypeIds: group,
    }),
    tenClasses: await passType({
      name: '10 classes',
      kind: 'sessions',
      sessions: 10,
      days: 90,
      price: 240_000,
      allowedClassTypeIds: group,
    }),
    month: await passType({
      name: 'Unlimited month',
      kind: 'period',
      days: 30,
      price: 260_000,
      allowedClassTypeIds: group,
    }),
    training: await passType({
      name: '10 lessons',
      kind: 'sessions',
      sessions: 10,
      days: 120,
      price: 700_000,
      allowedClassTypeIds: [classes.training],
    }),
  };
  return { classes, passes };
}

async function hireInstructors(stage: Stage, owner: StaffActor): Promise<Studio['instructors']> {
  const hire = async (input: NewInstructor): Promise<string> => (await addInstructor(stage, owner, input)).id;
  const jun = await hire({
    name: 'Jun Sample',
    contact: 'jun@example.com',
    sports: ['pilates'],
    bio: 'Small reformer groups, with an eye on posture.',
    rules: [
      { kind: 'perGroupClass', amount: 35_000 },
      { kind: 'perGroupClass', amount: 5000, minHeads: 6 },
      { kind: 'perMember', amount: 3000 },
    ],
  });
  const theo = await hire({
    name: 'Theo Sample',
    contact: 'theo@example.com',
    sports: ['fitness'],
    bio: 'One-to-one strength training, from a first squat onward.',
    availability: weekly([1, 2, 3, 4, 5], '13:00', '21:00'),
    withholding: { kind: 'koreanFreelancer' },
    rules: [
      { kind: 'lessonValuePct', pct: 45, countNoShows: true },
      { kind: 'perGroupClass', amount: 10_000, role: 'assistant' },
      { kind: 'salesPct', pct: 10 },
      { kind: 'excessSales', amount: 100_000, threshold: 2_000_000 },
    ],
  });
  const hana = await hire({
    name: INSTRUCTOR.name,
    contact: INSTRUCTOR.contact,
    sports: ['yoga', 'fitness'],
    bio: 'Teaches steady, breath-led vinyasa for every level.',
    availability: weekly([2, 4, 6], '13:00', '18:00'),
    withholding: { kind: 'koreanFreelancer' },
    rules: [
      { kind: 'base', amount: 1_000_000 },
      { kind: 'perGroupClass', amount: 20_000 },
      { kind: 'excessClass', amount: 5000, threshold: 24 },
      { kind: 'salesPct', pct: 5 },
      { kind: 'salesPct', pct: 2, salesOf: [jun, theo] },
    ],
  });
  const userId = await signUp(stage, INSTRUCTOR);
  await stage.database.write((tx) => joinFacility(tx, userId, owner.facility.id));
  return { hana, jun, theo };
}

export async function setUpStudio(stage: Stage, openingDay: Day): Promise<Studio> {
  const owner = await openFacility(
    stage,
    OPERATOR,
    {
      name: 'Riverside Sample Studio',
      areaText: 'Mapo-gu, Seoul',
      sports: ['yoga', 'pilates', 'fitness'],
      position: { lat: 37.5495, lng: 126.9139 },
      description: 'A sample studio with yoga, reformer Pilates and personal training.',
      refundFeePct: 10,
      houseRules: 'Arrive ten minutes early, and wipe down equipment after use.',
    },
    ['#4C3A8F', '#F6E7FF', '#2E2456', '#F59EC4'],
  );
  await addManager(stage, owner, { name: 'Max Sample', contact: 'manager@example.com' });
  await addManager(stage, owner, { name: 'Fran Sample', contact: 'desk@example.com', deskOnly: true });
  const catalog = await addCatalog(stage, owner);
  const instructors = await hireInstructors(stage, owner);

  const { yoga, pilates, training } = catalog.classes;
  const { hana, jun, theo } = instructors;
  const timetable: [classTypeId: string, taughtBy: string[], weekdays: number[], startTime: ClockTime][] = [
    [yoga, [hana], [1, 3, 5], '07:30'],
    [yoga, [hana], [2, 4], '19:30'],
    [yoga, [hana, theo], [0, 6], '10:00'],
    [pilates, [jun], [1, 2, 3, 4, 5], '12:00'],
    [training, [theo], [1, 2, 3, 4, 5], '18:00'],
  ];
  for (const [classTypeId, [instructorId, ...assistantIds], weekdays, startTime] of timetable) {
    const repeat = { until: addDays(stage.today, classTypeId === training ? 7 : 56), weekdays };
    const series = { classTypeId, instructorId, assistantIds, day: openingDay, startTime, repeat };
    await createSessions(stage, owner, series);
  }

  const silver = await createLevel(stage, owner, { name: 'Silver', mileageRatePct: 1 });
  const gold = await createLevel(stage, owner, { name: 'Gold', mileageRatePct: 3 });
  await issueCoupon(stage, owner, {
    name: 'Gold thank-you',
    levelId: gold.id,
    discountPct: 10,
    expiresOn: addDays(stage.today, 60),
  });
  return { owner, ...catalog, instructors, levelIds: [gold.id, silver.id] };
}
