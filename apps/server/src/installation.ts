import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import manifest from '../../../package.json' with { type: 'json' };

export const VERSION: string = manifest.version;

const thisFile = fileURLToPath(import.meta.url);
const here = dirname(thisFile);
export const fromSource = thisFile.endsWith('.ts');

/** The web build: beside the bundle, or where Expo exports it. */
export const WEB_ROOT = fromSource ? join(here, '../../mobile/dist') : join(here, 'web');

const notoSans = (name: string) => {
  const folder = `@expo-google-fonts/noto-sans-${name.toLowerCase()}`;
  return { file: `${folder}/400Regular/NotoSans${name}_400Regular.ttf`, licence: `${folder}/LICENSE_FONT` };
};

/** The fonts that PDFs embed, in their packages. The build copies each beside the bundle. */
export const PDF_FONTS = {
  main: {
    file: 'pretendard/dist/public/static/alternative/Pretendard-Regular.ttf',
    licence: 'pretendard/dist/LICENSE.txt',
  },
  han: notoSans('SC'),
  thai: notoSans('Thai'),
  arabic: notoSans('Arabic'),
};
export type PdfFontName = keyof typeof PDF_FONTS;

export const pdfFontFile = (name: PdfFontName): string =>
  fromSource ? createRequire(thisFile).resolve(PDF_FONTS[name].file) : join(here, `fonts/${name}.ttf`);
