import { LANGUAGE_NAMES, LANGUAGES } from '@facility/domain/locale';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toastError } from '../../components';
import { offlineError } from '../../api/errors';
import { PickerDialog } from '../../forms';
import { words } from '../../locales';
import { chooseLanguage, useLanguage, type LanguageChoice } from '../../locales/language';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface Opener {
  title: string;
  /** The language that is shown now. */
  name: string;
  open: () => void;
}

/** `children` draws the control that opens it. */
export function LanguagePicker({ children }: { children: (opener: Opener) => ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { choice } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const title = t('account.language.title');
  return (
    <>
      {children({ title, name: LANGUAGE_NAMES[words.formats.locale.language], open: () => setOpen(true) })}
      {isOpen && (
        <PickerDialog<LanguageChoice>
          title={title}
          options={[{ value: 'device', label: t('account.language.device') }, ...LANGUAGE_OPTIONS]}
          chosen={[choice]}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            chooseLanguage(picked).catch(() => toastError(offlineError()));
          }}
        />
      )}
    </>
  );
}
