const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Whether a host, as an address writes it, is this computer. */
export const isLoopback = (hostname: string): boolean => LOOPBACK_HOSTS.includes(hostname);
