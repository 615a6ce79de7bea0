/**
 * Source that gives an engine an `Intl` whose answers come from a global `answer(question)`.
 * It has only the formatters that Hermes has on phones, so code that needs another fails here too.
 */
export const INTL_STAND_IN = `
  function formatter(kind) {
    return function (locale, options) {
      this.format = function (value) { return answer(JSON.stringify([kind, locale, options, Number(value)])); };
    };
  }
  globalThis.Intl = { NumberFormat: formatter('NumberFormat'), DateTimeFormat: formatter('DateTimeFormat') };
  Number.prototype.toLocaleString = function (locale, options) {
    return new Intl.NumberFormat(locale, options).format(this);
  };
`;

type Question = ['NumberFormat' | 'DateTimeFormat', string, object | null, number];

export function askNode(question: string): string {
  const [kind, locale, options, value] = JSON.parse(question) as Question;
  if (kind === 'NumberFormat') return new Intl.NumberFormat(locale, options ?? {}).format(value);
  return new Intl.DateTimeFormat(locale, options ?? {}).format(value);
}
