// Only Android holds notifications back for want of a permission. Elsewhere there is nothing to ask for.
import type { PermissionAdapter, SystemState } from '../states';

const granted = async (): Promise<SystemState> => ({ kind: 'granted' });

export const hasAlarmPermission = (): boolean => false;
export const alarms: PermissionAdapter = { read: granted, request: granted };
