import { onlineManager } from '@tanstack/react-query';

/** react-query follows the browser's own events, but assumes that it starts online. */
export const watchConnectivity = (): void => onlineManager.setOnline(navigator.onLine);
