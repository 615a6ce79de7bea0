import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const thisFile = fileURLToPath(import.meta.url);
const here = dirname(thisFile);
const fromSource = thisFile.endsWith('.ts');

/** The web build: beside the bundle, or where Expo exports it. */
export const WEB_ROOT = fromSource ? join(here, '../../mobile/dist') : join(here, 'web');

/** A font with Hangul and currency signs, for PDFs. */
export const pdfFontFile = (): string =>
  fromSource
    ? createRequire(thisFile).resolve('pretendard/dist/public/static/alternative/Pretendard-Regular.ttf')
    : join(here, 'fonts/Pretendard-Regular.ttf');
