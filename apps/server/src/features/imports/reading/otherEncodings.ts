import { optionNamed } from '@facility/domain/imports/interview';
import type { Interview } from '@facility/domain/imports/interview';
import { invalid } from '@facility/domain/refusal';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 32 * 1024;

/** Anything but UTF-8 can only be guessed, so the operator can choose another. */
export function decodeOther(bytes: Buffer, interview: Interview): string {
  // A whole file takes too long, and its first thousand names may be plain ASCII, which tells nothing.
  const from = Math.max(0, bytes.findIndex((byte) => byte > 127 || byte === 0) - 1024);
  const guesses = analyse(bytes.subarray(from, from + SAMPLE_BYTES)).map(({ name }): string => name);
  const names = [...new Set(guesses)].filter((name) => iconv.encodingExists(name));
  const options = names.map((name) => optionNamed(name, name));
  const encoding = interview.choice({ id: 'encoding', about: 'encoding' }, options, names[0]) ?? names[0];
  if (!encoding) throw invalid('unreadableFile', 'base64');
  return iconv.decode(bytes, encoding);
}
