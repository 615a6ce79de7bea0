// The browser keeps the address itself.
export const LINK_PREFIX = window.location.origin;
export const rememberAddress = (): void => undefined;
export const forgetAddress = (): void => window.history.replaceState(null, '', '/');
export const startingAddress = undefined;
