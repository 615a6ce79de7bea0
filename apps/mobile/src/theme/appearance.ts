import { create } from 'zustand';
import { deviceValue, isOneOf } from '../storage/deviceValue';
import { ACCENTS, type Accent } from './palette';

export const MODES = ['system', 'light', 'dark'] as const;
export type Mode = (typeof MODES)[number];

const storedMode = deviceValue('appearance.mode', isOneOf(MODES));
const storedAccent = deviceValue('appearance.accent', isOneOf(ACCENTS));

export const useAppearance = create<{ mode: Mode; accent: Accent }>(() => ({
  mode: storedMode.read() ?? 'system',
  accent: storedAccent.read() ?? 'violet',
}));

useAppearance.subscribe(({ mode, accent }) => {
  storedMode.write(mode);
  storedAccent.write(accent);
});
