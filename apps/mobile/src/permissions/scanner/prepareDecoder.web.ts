const WASM_URL = require('zxing-wasm/reader/zxing_reader.wasm') as string;
const overrides = { locateFile: (): string => WASM_URL };

/** Loads the decoder that expo-camera will use, with our own copy of its WebAssembly in place of a CDN's. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    // Otherwise the failure is cached, and trying again could never work.
    purgeZXingModule();
    throw error;
  });
}
