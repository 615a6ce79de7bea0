import type { ReactNode } from 'react';
import { ICONS, type IconName } from './icons';

const PAPER_NAMES: Record<string, IconName> = {
  'arrow-left': 'back',
  'chevron-down': 'chevronDown',
  'chevron-left': 'chevronLeft',
  'chevron-right': 'chevronRight',
  'chevron-up': 'chevronUp',
  check: 'check',
  close: 'close',
  magnify: 'search',
};

/** Metro gives Paper this in place of the Material icon font. */
export default function PaperIcon(props: { name: string; color: string; size: number }): ReactNode {
  const Glyph = ICONS[PAPER_NAMES[props.name] ?? 'info'];
  return <Glyph color={props.color} size={props.size} />;
}
