import { ROLES, type Role } from '@facility/domain/vocabulary';
import { create } from 'zustand';
import type { Reply } from '../api/types';
import { forgetAddress } from '../navigation/address';
import { deviceValue, isOneOf, isRecord, isString } from '../storage/deviceValue';
import { readSecret, watchSecret, writeSecret } from '../storage/secrets';

export type Profile = Reply<'/me'>;

export interface Tokens {
  token: string;
  refreshToken: string;
}

export interface KioskSession {
  token: string;
  facilityId: string;
  facilityName: string;
  /** The server no longer takes the token. The device stays locked until staff sign in. */
  hasStopped?: boolean;
}

interface Credentials {
  tokens?: Tokens;
  kiosk?: KioskSession;
}

export interface Session extends Credentials {
  /** Changes whenever someone signs in or out, so that a late answer is not applied to the next person. */
  epoch: number;
  profile?: Profile;
  /** Kept for each device, so that signing in elsewhere in another role does not change these screens. */
  role?: Role;
  chosenFacilityId?: string;
}

const CREDENTIALS = 'session.credentials';

const isProfile = (stored: unknown): stored is Profile =>
  isRecord(stored) &&
  isString(stored.id) &&
  isString(stored.name) &&
  Array.isArray(stored.workplaces) &&
  stored.workplaces.every((place) => isRecord(place) && Array.isArray(place.invitedAs)) &&
  Array.isArray(stored.availability);

const storedProfile = deviceValue('session.profile', isProfile);
const storedRole = deviceValue('session.role', isOneOf(ROLES));
const storedFacilityId = deviceValue('session.facility', isString);

function readCredentials(): Credentials {
  try {
    const { tokens, kiosk } = JSON.parse(readSecret(CREDENTIALS) ?? '{}') as Credentials;
    return { tokens, kiosk };
  } catch {
    // Android cannot decrypt what a backup restored from another phone.
    return {};
  }
}

export const useSession = create<Session>(() => {
  const credentials = readCredentials();
  if (!credentials.tokens) return { ...credentials, epoch: 0 };
  return {
    ...credentials,
    epoch: 0,
    profile: storedProfile.read(),
    role: storedRole.read(),
    chosenFacilityId: storedFacilityId.read(),
  };
});

const cleanUps: (() => unknown)[] = [];

/** Registers what to erase when the user signs out, is signed out, or turns the device into a kiosk. */
export const onSignOut = (cleanUp: () => unknown): void => void cleanUps.push(cleanUp);

function replaceSession(credentials: Credentials): void {
  writeSecret(CREDENTIALS, credentials.tokens || credentials.kiosk ? JSON.stringify(credentials) : null);
  for (const stored of [storedProfile, storedRole, storedFacilityId]) stored.clear();
  useSession.setState(({ epoch }) => ({ ...credentials, epoch: epoch + 1 }), true);
  for (const cleanUp of cleanUps) void cleanUp();
}

export const startSession = (tokens: Tokens): void => replaceSession({ tokens });

/** A session that merely ran out keeps its address, so that signing in again returns to the same screen. */
export function endSession({ byChoice = false } = {}): void {
  if (byChoice) forgetAddress();
  replaceSession({});
}

/** Erases the staff tokens. From then on the app shows only the kiosk, across restarts. */
export const enterKiosk = (kiosk: KioskSession): void => replaceSession({ kiosk });

export function updateKiosk(changes: Partial<KioskSession>): void {
  const known = useSession.getState().kiosk;
  if (!known) return;
  const kiosk = { ...known, ...changes };
  if (JSON.stringify(kiosk) === JSON.stringify(known)) return;
  writeSecret(CREDENTIALS, JSON.stringify({ kiosk }));
  useSession.setState({ kiosk });
}

export function renewTokens(tokens: Tokens): void {
  writeSecret(CREDENTIALS, JSON.stringify({ tokens }));
  useSession.setState({ tokens });
}

export function setProfile(profile: Profile): void {
  const { tokens, profile: known, role = profile.role } = useSession.getState();
  if (!tokens || (known && known.id !== profile.id)) return;
  storedProfile.write(profile);
  storedRole.write(role);
  useSession.setState({ profile, role });
}

export function chooseRole(role: Role): void {
  storedRole.write(role);
  useSession.setState({ role });
}

export function chooseFacility(facilityId: string): void {
  storedFacilityId.write(facilityId);
  useSession.setState({ chosenFacilityId: facilityId });
}

// Another browser tab renewed the tokens, signed out or became a kiosk. Only a sign-in clears the profile.
watchSecret(CREDENTIALS, () => {
  const credentials = readCredentials();
  const { profile, epoch } = useSession.getState();
  if (credentials.tokens && profile && storedProfile.read()?.id === profile.id)
    return useSession.setState(credentials);
  useSession.setState({ ...credentials, epoch: epoch + 1 }, true);
  for (const cleanUp of cleanUps) void cleanUp();
});
