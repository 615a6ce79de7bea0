import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import { checkIn, type CheckInEntry, type CheckInResult } from '../../api/checkIn';

type Outcome = CheckInResult | { outcome: 'refused'; message: string };

/** `last4` is what a choice from its list is sent with. */
export type Answer = Outcome & { id: number; last4?: string };

export interface Desk {
  /** Digits from the keypad, or whatever a keyboard or a scanner has typed so far. */
  entry: string;
  digits: string;
  /** More than one when people came faster than the server answered. */
  answers: Answer[];
  isBusy: boolean;
  setEntry(entry: string): void;
  submit(entry: string): void;
  /** Returns false while someone is choosing their name. */
  scan(code: string): boolean;
  /** With no `bookingId`, it is none of those listed. */
  choose(list: Answer, bookingId?: string): void;
  reset(): void;
}

/** How long each thing stays on screen, before the kiosk clears itself for the next person. */
const SHOWN_FOR = { checkedIn: 5000, refused: 8000, choose: 20_000, entry: 20_000 };

/** The id of the one answer that is about what is being typed, and goes with the next key. */
const TOO_SHORT = 0;

export function useDesk(): Desk {
  const { t } = useTranslation();
  const [entry, setEntry] = useState('');
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [isBusy, setBusy] = useState(false);
  // State would be too late for two camera frames, or two taps, in one render.
  const underWay = useRef(new Set<string>());
  const lastId = useRef(TOO_SHORT);

  useEffect(() => {
    if (answers.length === 0) return;
    const timer = setTimeout(
      () => setAnswers([]),
      Math.max(...answers.map(({ outcome }) => SHOWN_FOR[outcome])),
    );
    return () => clearTimeout(timer);
  }, [answers]);
  useEffect(() => {
    if (!entry) return;
    const timer = setTimeout(() => setEntry(''), SHOWN_FOR.entry);
    return () => clearTimeout(timer);
  }, [entry]);

  function show(outcome: Outcome, last4?: string): void {
    const answer = { ...outcome, id: ++lastId.current, last4 };
    setAnswers((shown) => [...shown, answer]);
  }

  /** Nobody waits for the person before them. Only the same entry twice is sent once. */
  function send(body: CheckInEntry): void {
    const key = JSON.stringify(body);
    if (underWay.current.has(key)) return;
    underWay.current.add(key);
    setBusy(true);
    void checkIn(body)
      .catch((error: unknown): Outcome => ({ outcome: 'refused', message: messageOf(error) }))
      .then((outcome) => {
        underWay.current.delete(key);
        setBusy(underWay.current.size > 0);
        show(outcome, body.last4);
      });
  }

  function submit(typed: string): void {
    // A scanner's code starts with a letter, so digits before it were left by someone else.
    const code = typed.replace(/^\d+/, '').trim();
    if (code || typed.length >= 4) {
      setEntry('');
      send(code ? { code } : { last4: typed.slice(0, 4) });
      return;
    }
    const isSecondTap = typed === '' && (underWay.current.size > 0 || answers.length > 0);
    if (!isSecondTap)
      setAnswers([{ id: TOO_SHORT, outcome: 'refused', message: t('checkIn.kiosk.fourDigits') }]);
  }

  return {
    entry,
    digits: /^\d*$/.test(entry) ? entry : '',
    answers,
    isBusy,
    setEntry(next) {
      // The first key is the next person's. An answer that comes while they type is for the one before, and stays.
      if (entry === '') setAnswers([]);
      else setAnswers((shown) => shown.filter(({ id }) => id !== TOO_SHORT));
      setEntry(/^\d+$/.test(next) ? next.slice(0, 4) : next);
    },
    submit,
    scan(code) {
      if (answers.some(({ outcome }) => outcome === 'choose')) return false;
      setAnswers([]);
      send({ code });
      return true;
    },
    choose(list, bookingId) {
      setAnswers((shown) => shown.filter((answer) => answer !== list));
      if (bookingId) send({ last4: list.last4, bookingId });
      else show({ outcome: 'refused', message: t('checkIn.kiosk.notListed') });
    },
    reset() {
      setEntry('');
      setAnswers([]);
    },
  };
}
