import { t } from 'i18next';
import { create } from 'zustand';
import { deviceValue, isOneOf } from '../storage/deviceValue';

export const LEAD_MINUTES = [15, 30, 60, 120] as const;
export type LeadMinutes = (typeof LEAD_MINUTES)[number];

export const formatLeadTime = (minutes: LeadMinutes): string =>
  minutes < 60
    ? t('common.minutes', { count: minutes })
    : t('permissions.reminders.hours', { count: minutes / 60 });

const stored = deviceValue('reminders.leadMinutes', isOneOf(LEAD_MINUTES));

/** How long before a class its reminder comes. */
export const useLeadMinutes = create<LeadMinutes>(() => stored.read() ?? 60);

export function setLeadMinutes(minutes: LeadMinutes): void {
  stored.write(minutes);
  useLeadMinutes.setState(minutes, true);
}
