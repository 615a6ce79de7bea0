import { useTranslation } from 'react-i18next';
import { toast } from '../components';
import { useNav } from './useNav';

/** The usual `onSaved` of a form that is a screen. */
export function useBackWhenSaved(): () => void {
  const { t } = useTranslation();
  const { back } = useNav();
  return () => {
    toast(t('common.saved'));
    back();
  };
}
