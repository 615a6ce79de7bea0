import { create } from 'zustand';
import { deviceValue, isOneOf } from '../storage/deviceValue';
import { PERMISSIONS, type Permission } from './states';

const stored = deviceValue(
  'permissions.switchedOff',
  (value): value is Permission[] => Array.isArray(value) && value.every(isOneOf(PERMISSIONS)),
);

/** What the user has turned off in our own Settings. It belongs to the device, so it outlasts a sign-out. */
export const useSwitchedOff = create<Permission[]>(() => stored.read() ?? []);

export function setSwitch(permission: Permission, on: boolean): void {
  const others = useSwitchedOff.getState().filter((other) => other !== permission);
  const switchedOff = on ? others : [...others, permission];
  stored.write(switchedOff);
  useSwitchedOff.setState(switchedOff, true);
}
