import { useFacility } from '../session';
import { api } from './client';
import { useApiMutation, useApiQuery, type Query, type Write } from './hooks';
import type { Body, ItemOf } from './types';

const CLASS_TYPES = '/facilities/{facilityId}/class-types';
const CLASS_TYPE = '/facilities/{facilityId}/class-types/{classTypeId}';
const PASS_TYPES = '/facilities/{facilityId}/pass-types';
const PASS_TYPE = '/facilities/{facilityId}/pass-types/{passTypeId}';

export type ClassType = ItemOf<typeof CLASS_TYPES>;
export type PassType = ItemOf<typeof PASS_TYPES>;
export type ClassTypeInput = Body<typeof CLASS_TYPES> & { archived?: boolean };
export type PassTypeInput = Body<typeof PASS_TYPES> & { archived?: boolean };

/** Archived ones too. */
export function useClassTypes(): Query<{ items: ClassType[] }> {
  const { facilityId } = useFacility();
  return useApiQuery(['classTypes', facilityId], () =>
    api.GET(CLASS_TYPES, { params: { path: { facilityId } } }),
  );
}

/** Archived ones too. */
export function usePassTypes(): Query<{ items: PassType[] }> {
  const { facilityId } = useFacility();
  return useApiQuery(['passTypes', facilityId], () =>
    api.GET(PASS_TYPES, { params: { path: { facilityId } } }),
  );
}

/** Adds one, unless given an id. */
export function useSaveClassType(classTypeId?: string): Write<ClassTypeInput, ClassType> {
  const { facilityId } = useFacility();
  return useApiMutation((body) =>
    classTypeId
      ? api.PATCH(CLASS_TYPE, { params: { path: { facilityId, classTypeId } }, body })
      : api.POST(CLASS_TYPES, { params: { path: { facilityId } }, body }),
  );
}

/** Adds one, unless given an id. */
export function useSavePassType(passTypeId?: string): Write<PassTypeInput, PassType> {
  const { facilityId } = useFacility();
  return useApiMutation((body) =>
    passTypeId
      ? api.PATCH(PASS_TYPE, { params: { path: { facilityId, passTypeId } }, body })
      : api.POST(PASS_TYPES, { params: { path: { facilityId } }, body }),
  );
}
