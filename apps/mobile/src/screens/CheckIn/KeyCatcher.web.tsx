import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { KeyCatcherProps } from './KeyCatcher';

/** With a Korean or Russian layout on, a letter key gives another script, so the key's place is used. */
const characterOf = ({ key, code }: KeyboardEvent): string | undefined =>
  /^[a-z\d]$/i.test(key) ? key : /^(?:Key|Digit)(\w)$/.exec(code)?.[1];

/** Takes what a keyboard or a scanner types, wherever the page's focus is. */
export function KeyCatcher({ value, onChange, onSubmit }: KeyCatcherProps): null {
  // A scanner types faster than the page draws.
  const typed = useRef(value);
  const isTyping = useRef(false);
  useLayoutEffect(() => {
    typed.current = value;
  }, [value]);

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const character = characterOf(event);
    if (character || event.key === 'Backspace') {
      isTyping.current = true;
      typed.current = character ? typed.current + character : typed.current.slice(0, -1);
      onChange(typed.current);
    } else if (event.key === 'Tab') {
      isTyping.current = false;
    } else if (event.key === 'Enter' && isTyping.current) {
      // Otherwise it would press whichever button was tapped last.
      event.preventDefault();
      event.stopPropagation();
      if (typed.current) onSubmit(typed.current);
    }
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
  return null;
}
