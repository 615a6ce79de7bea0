import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api';
import { checkIn, type CheckInEntry, type CheckInResult } from '../../api/checkIn';

export type Answer = CheckInResult | { outcome: 'refused'; message: string };

export interface Desk {
  /** Digits from the keypad, or whatever a keyboard or a scanner has typed so far. */
  entry: string;
  digits: string;
  answer?: Answer;
  isBusy: boolean;
  setEntry(entry: string): void;
  submit(entry: string): void;
  /** Returns false while the desk is dealing with someone else. */
  scan(code: string): boolean;
  choose(bookingId: string): void;
  reset(): void;
}

/** How long each thing stays on screen, before the kiosk clears itself for the next person. */
const SHOWN_FOR = { checkedIn: 5000, refused: 8000, choose: 20_000, entry: 20_000 };

export function useDesk(): Desk {
  const { t } = useTranslation();
  const [{ entry, answer, last4 }, setView] = useState<{ entry: string; answer?: Answer; last4?: string }>({
    entry: '',
  });
  const [isBusy, setBusy] = useState(false);
  // State would be too late for two camera frames, or two taps, in one render.
  const isSending = useRef(false);

  useEffect(() => {
    if (!answer && !entry) return;
    const timer = setTimeout(() => setView({ entry: '' }), SHOWN_FOR[answer?.outcome ?? 'entry']);
    return () => clearTimeout(timer);
  }, [answer, entry]);

  function send(body: CheckInEntry): boolean {
    if (isSending.current) return false;
    isSending.current = true;
    setBusy(true);
    setView({ entry: '' });
    void checkIn(body)
      .catch((error: unknown): Answer => ({ outcome: 'refused', message: messageOf(error) }))
      .then((result) => {
        isSending.current = false;
        setBusy(false);
        // The next person may have begun to type.
        setView((view) => ({ entry: view.entry, answer: result, last4: body.last4 }));
      });
    return true;
  }

  function submit(typed: string): void {
    // A scanner's code starts with a letter, so digits before it were left by someone else.
    const code = typed.replace(/^\d+/, '').trim();
    if (code) send({ code });
    else if (typed.length >= 4) send({ last4: typed.slice(0, 4) });
    else setView({ entry: typed, answer: { outcome: 'refused', message: t('checkIn.kiosk.fourDigits') } });
  }

  return {
    entry,
    digits: /^\d*$/.test(entry) ? entry : '',
    answer,
    isBusy,
    setEntry: (next) => setView({ entry: /^\d+$/.test(next) ? next.slice(0, 4) : next }),
    submit,
    scan: (code) => answer?.outcome !== 'choose' && send({ code }),
    choose: (bookingId) => void send({ last4, bookingId }),
    reset: () => setView({ entry: '' }),
  };
}
