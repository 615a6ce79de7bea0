import type { Position } from '@facility/domain/geo';
import { useEffect, useState } from 'react';
import { onForeground } from '../onForeground';
import { locate } from './locate';
import type { Feature } from './useFeature';

export interface Whereabouts {
  position?: Position;
  approximate: boolean;
  notFound: boolean;
  retry(): void;
}

/** Where the device is, while the feature is on. It is kept in memory, and dropped when the feature goes off. */
export function usePosition({ isOn, state }: Feature): Whereabouts {
  const [reading, setReading] = useState<Position | 'notFound'>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (!isOn) return;
    let isCurrent = true;
    function show(position: Position | undefined): void {
      if (isCurrent) setReading((earlier) => position ?? earlier ?? 'notFound');
    }
    const read = (): void => void locate({ precise: false, onEstimate: show }).then(show);
    read();
    const stopForeground = onForeground(read);
    return () => {
      isCurrent = false;
      stopForeground();
      setReading(undefined);
    };
  }, [isOn, attempt]);

  return {
    position: isOn && reading !== 'notFound' ? reading : undefined,
    approximate: state.kind === 'granted' && state.limit === 'approximate',
    notFound: reading === 'notFound',
    retry: () => setAttempt(attempt + 1),
  };
}
