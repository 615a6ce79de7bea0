import { figuresOf, isSameQuote, type QuotedFigures } from '@facility/domain/passes/value';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefundQuote } from '../../../api/passes';
import { Banner, Button } from '../../../components';

interface NewFiguresProps {
  quote: RefundQuote;
  /** What the form was filled in from. Once the quote has moved, the server refuses these. */
  quoted: QuotedFigures;
  onTake: (figures: QuotedFigures) => void;
}

export function NewFigures({ quote, quoted, onTake }: NewFiguresProps): ReactNode {
  const { t } = useTranslation();
  if (isSameQuote(quoted, quote)) return null;
  return (
    <Banner
      tone="warning"
      message={t('members.working.changed')}
      action={<Button compact label={t('members.working.useNew')} onPress={() => onTake(figuresOf(quote))} />}
    />
  );
}
