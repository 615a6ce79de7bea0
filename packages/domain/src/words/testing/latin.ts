/** Names of formats and products, examples, and what a program has to send. */
const STAYS_LATIN =
  /QR|PDF|CSV|XLSX|Excel|JSON|JPEG|PNG|WebP|[KM]B|\bID\b|KRW|USD|\b(KR|US)\b|Facility Booking|name@example\.com|Asia\/Seoul|en-US|ko-KR|YYYY-MM(-DD)?|HH:mm|sessionId|classTypeId|startsAt|Idempotency-Key|PUBLIC_URL/g;

/** The first word in a Korean sentence that should not be in Latin letters. */
export const latinIn = (sentence: string): string | undefined =>
  /[a-z]+/i.exec(sentence.replace(STAYS_LATIN, ''))?.[0];
