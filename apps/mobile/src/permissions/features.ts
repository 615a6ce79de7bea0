import type { ParseKeys } from 'i18next';
import type { IconName } from '../theme';
import type { Permission } from './states';

export interface FeatureEntry {
  permission: Permission;
  icon: IconName;
  /** The label of the control whose tap asks. It names the feature, not the permission. */
  control: ParseKeys;
  /** One line beside the control. */
  reason: ParseKeys;
  /** How the same job is done on the same screen without the permission. */
  fallback: ParseKeys;
}

/** Everything in the app that uses a permission. */
export const FEATURES = {
  sortByDistance: {
    permission: 'location',
    icon: 'navigate',
    control: 'permissions.features.sortByDistance.control',
    reason: 'permissions.features.sortByDistance.reason',
    fallback: 'permissions.features.sortByDistance.fallback',
  },
  facilityPosition: {
    permission: 'location',
    icon: 'location',
    control: 'permissions.features.facilityPosition.control',
    reason: 'permissions.features.facilityPosition.reason',
    fallback: 'permissions.features.facilityPosition.fallback',
  },
  scanCode: {
    permission: 'camera',
    icon: 'qr',
    control: 'permissions.features.scanCode.control',
    reason: 'permissions.features.scanCode.reason',
    fallback: 'permissions.features.scanCode.fallback',
  },
  reminders: {
    permission: 'notifications',
    icon: 'bell',
    control: 'permissions.features.reminders.control',
    reason: 'permissions.features.reminders.reason',
    fallback: 'permissions.features.reminders.fallback',
  },
  punctualReminders: {
    permission: 'alarms',
    icon: 'clock',
    control: 'permissions.features.punctualReminders.control',
    reason: 'permissions.features.punctualReminders.reason',
    fallback: 'permissions.features.punctualReminders.fallback',
  },
} as const satisfies Record<string, FeatureEntry>;

export type FeatureName = keyof typeof FEATURES;
