/** Phones decode QR codes natively. */
export const prepareDecoder = async (): Promise<void> => {};
