// Figures as every language shows them.
import { formatMoney } from '../money';
import type { Money } from './values';

export const money = ({ amount, currency }: Money): string => formatMoney(amount, currency);

/** "1,000". */
export const grouped = (count: number): string => count.toLocaleString('en');

/** A wait, rounded up. */
export function waitOf(seconds: number): { count: number; unit: 'minute' | 'hour' } {
  const minutes = Math.ceil(seconds / 60);
  return minutes > 90 ? { count: Math.ceil(minutes / 60), unit: 'hour' } : { count: minutes, unit: 'minute' };
}

/** The first few names of a list, and how many more there are. */
export const firstFew = (names: readonly string[]): { named: string; more: number } => ({
  named: names.slice(0, 3).join(', '),
  more: Math.max(0, names.length - 3),
});

/** Hours and minutes, without the one that is zero. */
export function durationIn(total: number, units: Record<'hours' | 'minutes', string>): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (minutes === 0) return hours + units.hours;
  return hours === 0 ? minutes + units.minutes : `${hours}${units.hours} ${minutes}${units.minutes}`;
}
