/** Neither phones nor browsers give up on a position by themselves. */
export const POSITION_TIMEOUT = 5000;
