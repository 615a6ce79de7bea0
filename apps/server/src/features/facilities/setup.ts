import { localeOf, tagOf } from '@facility/domain/locale';
import type { Locale } from '@facility/domain/locale';
import { toBasisPoints } from '@facility/domain/money';
import { foldForSearch } from '@facility/domain/search';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { newId } from '../../database/ids';
import type { RowChanges } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { getFacility, lockFacility } from '../../records/facilities/facility';
import { listPhotoIds } from '../../records/facilities/photoRepository';
import { insertFacility, updateFacility } from '../../records/facilities/repository';
import { saveZoneRules } from '../../records/facilities/zoneRulesRepository';
import { changeCurrency, changeTimeZone, isCurrencyFixed } from './corrections';
import { tellAdministrators } from '../../records/messages/tellAdministrators';
import { approvalOfNew } from './newApproval';
import { assertRoomToOwn } from './ownership';
import type { FacilityChanges, NewFacility, SetupView } from './schemas';

const FIRST_OPENING_HOURS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '06:00',
  end: '22:00',
}));

function toColumns(changes: FacilityChanges, locale: Locale): RowChanges<'facilities'> {
  const { sports, position, openHours, refundFeePct, language = locale.language, ...plain } = changes;
  return {
    ...plain,
    locale: tagOf({ ...locale, language }),
    ...(plain.name && { searchName: foldForSearch(plain.name) }),
    ...(plain.areaText && { searchArea: foldForSearch(plain.areaText) }),
    ...(sports && { sports: toJson([...new Set(sports)]) }),
    ...(openHours && { openHours: toJson(openHours) }),
    ...(position !== undefined && { lat: position?.lat ?? null, lng: position?.lng ?? null }),
    ...(refundFeePct !== undefined && { refundFeeBasisPoints: toBasisPoints(refundFeePct) }),
  };
}

export async function readSetup(db: Db, facilityId: string): Promise<SetupView> {
  const facility = await getFacility(db, facilityId);
  const { lat, lng } = facility;
  return {
    ...facility,
    language: localeOf(facility.locale).language,
    position: lat === null || lng === null ? null : { lat, lng },
    photoIds: await listPhotoIds(db, facilityId),
    currencyFixed: await isCurrencyFixed(db, facility),
    timeZoneFixed: facility.lockedThrough !== null,
    closed: facility.closedAt !== null,
  };
}

export function createFacility(
  context: Context,
  { userId }: { userId: string },
  input: NewFacility,
): Promise<SetupView> {
  return context.database.write(async (tx) => {
    const approval = await approvalOfNew(context, tx, userId);
    await assertRoomToOwn(tx, userId);
    const id = newId();
    const { name, areaText, timeZone, currency } = input;
    await insertFacility(tx, {
      ...{ searchName: '', searchArea: '', sports: toJson([]), openHours: toJson(FIRST_OPENING_HOURS) },
      ...toColumns(input, context.words.formats.locale),
      ...{
        id,
        ownerId: userId,
        name,
        areaText,
        timeZone,
        currency,
        approval,
        createdAt: context.clock.now(),
      },
    });
    await saveZoneRules(tx, id, timeZone);
    if (approval === 'waiting') await tellAdministrators(tx, context, id, { code: 'facilityWaits' });
    return readSetup(tx, id);
  });
}

export function changeFacility(
  { database, clock }: Context,
  actor: StaffActor,
  changes: FacilityChanges,
): Promise<SetupView> {
  return database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const { currency = facility.currency, timeZone = facility.timeZone } = changes;
    if (currency !== facility.currency) await changeCurrency(tx, facility, currency);
    if (timeZone !== facility.timeZone) await changeTimeZone(tx, facility, timeZone, clock.now());
    await updateFacility(tx, facility.id, toColumns(changes, localeOf(facility.locale)));
    return readSetup(tx, facility.id);
  });
}
