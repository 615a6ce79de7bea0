import { useEffect } from 'react';
import { adapters } from './adapters';
import { FEATURES, type FeatureName } from './features';
import { canOpenSettings, openSettings } from './openSettings';
import { actionFor, type PermissionAction, type PermissionState } from './states';
import { keepFresh, request, useSystemStates } from './store';
import { setSwitch, useSwitchedOff } from './switches';

export type Feature = (typeof FEATURES)[FeatureName] & {
  state: PermissionState;
  isOn: boolean;
  /** For the tap on the feature's control. It asks if need be, but does not undo the switch in Settings. */
  start(): void;
  setOn(on: boolean): void;
  /** What can be done about the present state. */
  action?: { kind: PermissionAction; run(): void };
};

const SWITCHED_OFF: PermissionState = { kind: 'switchedOff' };

/** A feature's live state. Using the hook only reads: nothing is asked until one of its functions is called. */
export function useFeature(name: FeatureName): Feature {
  const entry = FEATURES[name];
  const { permission } = entry;
  const systemState = useSystemStates((states) => states[permission]);
  const isSwitchedOff = useSwitchedOff((switchedOff) => switchedOff.includes(permission));
  useEffect(() => keepFresh(permission), [permission]);

  const state = isSwitchedOff ? SWITCHED_OFF : systemState;
  const kind = actionFor(state, canOpenSettings);

  function setOn(on: boolean): void {
    const { withdraw } = adapters[permission];
    if (!on && withdraw) return void withdraw();
    setSwitch(permission, on);
    if (on) void request(permission);
  }

  return {
    ...entry,
    state,
    isOn: state.kind === 'granted',
    start: () => void (isSwitchedOff || request(permission)),
    setOn,
    action: kind && { kind, run: () => (kind === 'openSettings' ? void openSettings(state) : setOn(true)) },
  };
}
