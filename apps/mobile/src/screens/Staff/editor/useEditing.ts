import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import { firstStart } from '@facility/domain/payRules/spans';
import { useState } from 'react';
import { useEditPayRules, type PayTerms } from '../../../api/payRules';
import { useFacility } from '../../../session';
import { askIfLongAgo } from '../askIfLongAgo';

/** What a form shares with its preview. It lives in the form, since the preview goes while a field is half typed. */
export interface Editing {
  terms: PayTerms;
  /** The month to try the edit on, once the user has chosen one. */
  month?: Month;
  onMonth: (month: Month) => void;
  backPay: boolean;
  onBackPay: (isAsked: boolean) => void;
  save: (edit: RuleEdit) => Promise<PayTerms>;
}

export interface PreviewProps {
  edit: RuleEdit;
  editing: Editing;
  /** The form's last refusal may have asked for back pay, so it goes when that is switched. */
  clearRefusal: () => void;
}

export function useEditing(terms: PayTerms): Editing {
  const { today } = useFacility();
  const write = useEditPayRules(terms);
  const [month, onMonth] = useState<Month>();
  const [backPay, onBackPay] = useState(false);

  async function save(edit: RuleEdit): Promise<PayTerms> {
    const start = 'rules' in edit && firstStart(edit.rules);
    const isFirst = start && !isLocked(terms, start) && terms.rules.every(({ startsOn }) => start < startsOn);
    if (isFirst) await askIfLongAgo(start, today, 'startsOn');
    return write.mutateAsync({ ...edit, backPay });
  }

  return { terms, month, onMonth, backPay, onBackPay, save };
}
