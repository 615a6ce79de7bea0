import { addDays } from '@facility/domain/calendar';
import { createClassType } from '../features/catalog/classTypes';
import { createPassType } from '../features/catalog/passTypes';
import type { NewClassType } from '../features/catalog/schemas';
import type { NewFacility } from '../features/facilities/schemas';
import { createSessions } from '../features/schedule/createSessions';
import { addInstructor } from '../features/staff/addInstructor';
import type { Palette } from './pictures';
import { openFacility } from './stage';
import type { Stage } from './stage';

interface Neighbour extends Pick<NewFacility, 'name' | 'areaText' | 'position'> {
  classType: NewClassType;
  price: number;
  coach?: string;
  palette: Palette;
}

const NEIGHBOURS: Neighbour[] = [
  {
    name: 'Corner Sample Boxing',
    areaText: 'Seongdong-gu, Seoul',
    position: { lat: 37.5446, lng: 127.0559 },
    classType: { name: 'Boxing Basics', sport: 'boxing', kind: 'group', capacity: 14, colour: 'red' },
    price: 22_000,
    coach: 'Rin Sample',
    palette: ['#7A2432', '#FFE3C9', '#43151E', '#F5B84B'],
  },
  {
    name: 'Parkside Sample Courts',
    areaText: 'Songpa-gu, Seoul',
    position: { lat: 37.5202, lng: 127.1214 },
    classType: { name: 'Court 1', sport: 'tennis', kind: 'space', capacity: 1, colour: 'green' },
    price: 35_000,
    palette: ['#1F6650', '#E6FBD9', '#123D31', '#D9F05A'],
  },
  {
    name: 'Seaview Sample Yoga',
    areaText: 'Haeundae-gu, Busan',
    position: { lat: 35.1631, lng: 129.1635 },
    classType: { name: 'Hatha Yoga', sport: 'yoga', kind: 'group', capacity: 10, colour: 'blue' },
    price: 20_000,
    coach: 'Bada Sample',
    palette: ['#1F5A8C', '#DDF3FF', '#143A5C', '#FFB48A'],
  },
];

/** Smaller facilities, so that Discover has something to choose between. */
export async function openNeighbours(stage: Stage): Promise<void> {
  for (const [index, { classType, price, coach, palette, ...details }] of NEIGHBOURS.entries()) {
    const sports = [classType.sport];
    const person = {
      role: 'operator',
      name: 'Owner Sample',
      contact: `owner${index + 1}@example.com`,
    } as const;
    const owner = await openFacility(
      stage,
      person,
      { ...details, sports, description: 'A sample facility.' },
      palette,
    );
    const { id: classTypeId } = await createClassType(stage, owner, classType);
    await createPassType(stage, owner, {
      name: 'Single visit',
      kind: 'oneTime',
      price,
      allowedClassTypeIds: [classTypeId],
    });
    if (!coach) continue;
    const { id: instructorId } = await addInstructor(stage, owner, {
      name: coach,
      sports,
      rules: [{ kind: 'perHour', amount: 40_000 }],
    });
    const repeat = { until: addDays(stage.today, 56), weekdays: [1, 2, 3, 4, 5, 6] };
    await createSessions(stage, owner, {
      classTypeId,
      instructorId,
      day: stage.today,
      startTime: '19:00',
      repeat,
    });
  }
}
