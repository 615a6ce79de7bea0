// An instructor's first rules: a template's rates, or a copy of a colleague's rules.
import type { Day } from '@facility/domain/calendar';
import { rateField, readBands } from '@facility/domain/payRules/bands';
import {
  copyRules,
  currentRules,
  PAY_TEMPLATES,
  type PayTemplate,
} from '@facility/domain/payRules/templates';
import { invalid } from '@facility/domain/refusal';
import type { PayRuleKind, PayRuleTerms } from '@facility/domain/settlement/payRule';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch, type FieldPath } from 'react-hook-form';
import { usePayTerms, type PayTerms } from '../../../api/payRules';
import { useInstructors } from '../../../api/staff';
import { Loaded, Panel, PanelRow, Text } from '../../../components';
import { ChoiceField, SelectField, type Form } from '../../../forms';
import { useFacility } from '../../../session';
import { useSentence } from '../stacks';
import { RateField } from './RateField';

export interface StarterValues {
  source: PayTemplate | 'copy';
  rates: Partial<Record<PayRuleKind, number | null>>;
  copyFrom: string | null;
}

export const BLANK_STARTER: StarterValues = {
  source: 'salaried',
  rates: Object.fromEntries(
    Object.values(PAY_TEMPLATES).flatMap((kinds) => kinds.map((kind) => [kind, null])),
  ),
  copyFrom: null,
};

/** Gives the rules that the form stands for, from a first day. It refuses a copy with nothing to copy. */
export function useStarterRules<Values extends StarterValues>(
  form: Form<Values>,
): (start: Day) => PayRuleTerms[] {
  const { today } = useFacility();
  const { source, rates, copyFrom } = useWatch({ control: form.control }) as StarterValues;
  const colleague = usePayTerms(source === 'copy' ? copyFrom : null).data;
  return (start) => {
    if (source !== 'copy') {
      return PAY_TEMPLATES[source].flatMap((kind) =>
        rates[kind] ? { kind, startsOn: start, [rateField(kind)]: rates[kind] } : [],
      );
    }
    const rules = colleague && currentRules(colleague, today);
    if (rules?.length) return copyRules(rules, start);
    throw invalid(rules ? 'nothingToCopy.rules' : 'nothingToCopy.notLoaded', 'copyFrom');
  };
}

function CopiedRules({ colleague }: { colleague: PayTerms }): ReactNode {
  const { today } = useFacility();
  const sentenceOf = useSentence(colleague.classTypes);
  const stacks = readBands(currentRules(colleague, today));
  if (stacks.length === 0) return <Text color="muted">{t('staff.starter.nothingToCopy')}</Text>;
  return (
    <Panel>
      {stacks.map((stack) => (
        <PanelRow key={stack.rules[0]?.id} label={sentenceOf(stack)} />
      ))}
    </Panel>
  );
}

export function StarterFields<Values extends StarterValues>({
  form,
  forId,
}: {
  form: Form<Values>;
  forId?: string;
}): ReactNode {
  const { source, copyFrom } = useWatch({ control: form.control }) as StarterValues;
  const colleagues = (useInstructors().data?.items ?? []).filter(({ id }) => id !== forId);
  const colleague = usePayTerms(source === 'copy' ? copyFrom : null);
  const sources = [
    ...(Object.keys(PAY_TEMPLATES) as PayTemplate[]),
    ...(colleagues.length > 0 ? (['copy'] as const) : []),
  ];
  const named = (name: FieldPath<StarterValues>) => ({ form, name: name as FieldPath<Values> });
  return (
    <>
      <ChoiceField
        {...named('source')}
        label={t('staff.starter.label')}
        options={sources.map((value) => ({ value, label: t(`staff.starter.${value}`) }))}
      />
      {source === 'copy' ? (
        <>
          <SelectField
            {...named('copyFrom')}
            label={t('staff.starter.copyFrom')}
            options={colleagues.map(({ id, name, pay }) => ({ value: id, label: name, detail: pay[0] }))}
          />
          {!!copyFrom && <Loaded query={colleague}>{(terms) => <CopiedRules colleague={terms} />}</Loaded>}
        </>
      ) : (
        PAY_TEMPLATES[source].map((kind) => (
          <RateField
            optional
            key={kind}
            {...named(`rates.${kind}`)}
            kind={kind}
            label={t(`staff.kinds.${kind}.rate`)}
            hint={t(`staff.kinds.${kind}.detail`)}
          />
        ))
      )}
    </>
  );
}
