import { figuresOf, isSameQuote, type QuotedFigures } from '@facility/domain/passes/value';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RefundQuote } from '../../../api/passes';
import { Banner, Button } from '../../../components';

/** The figures that a form was filled in from. The server refuses them once they have moved, until the new ones are taken. */
export function useQuoted(quote: RefundQuote, onTaken: () => void): { quoted: QuotedFigures; notice: ReactNode } {
  const { t } = useTranslation();
  const [quoted, setQuoted] = useState(figuresOf(quote));
  function take(): void {
    setQuoted(figuresOf(quote));
    onTaken();
  }
  const notice = !isSameQuote(quoted, quote) && (
    <Banner
      tone="warning"
      message={t('members.working.changed')}
      action={<Button compact label={t('members.working.useNew')} onPress={take} />}
    />
  );
  return { quoted, notice };
}
