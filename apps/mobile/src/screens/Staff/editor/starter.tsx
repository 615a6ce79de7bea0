// An instructor's first rules: a template's rates, or a copy of a colleague's rules.
import type { Day } from '@facility/domain/calendar';
import { readBands } from '@facility/domain/payRules/bands';
import { PAY_TEMPLATES, TEMPLATE_RATES, templateRules } from '@facility/domain/payRules/payTemplates';
import type { PayTemplate, TemplateAnswers, TemplateRate } from '@facility/domain/payRules/payTemplates';
import { copyRules, currentRules } from '@facility/domain/payRules/templates';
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
import { ClassLimitFields, TeamField } from './teamFields';

export interface StarterValues extends TemplateAnswers {
  source: PayTemplate | 'copy';
  copyFrom: string | null;
}

export const BLANK_STARTER: StarterValues = {
  source: 'salaried',
  rates: Object.fromEntries(Object.keys(TEMPLATE_RATES).map((name) => [name, null])),
  minAmount: null,
  maxAmount: null,
  salesOf: [],
  copyFrom: null,
};

/** Gives the rules that the form stands for, from a first day. It refuses a copy with nothing to copy. */
export function useStarterRules<Values extends StarterValues>(
  form: Form<Values>,
): (start: Day) => PayRuleTerms[] {
  const { today } = useFacility();
  const { source, copyFrom, ...answers } = useWatch({ control: form.control }) as StarterValues;
  const colleague = usePayTerms(source === 'copy' ? copyFrom : null).data;
  return (start) => {
    if (source !== 'copy') return templateRules(source, answers, start);
    const rules = colleague && currentRules(colleague, today);
    if (rules?.length) return copyRules(rules, start);
    throw invalid(rules ? 'nothingToCopy.rules' : 'nothingToCopy.notLoaded', 'copyFrom');
  };
}

function CopiedRules({ colleague }: { colleague: PayTerms }): ReactNode {
  const { today } = useFacility();
  const sentenceOf = useSentence(colleague);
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

const isKind = (name: TemplateRate): name is TemplateRate & PayRuleKind => TEMPLATE_RATES[name].kind === name;

const wordsFor = (name: TemplateRate, part: 'rate' | 'detail'): string =>
  isKind(name) ? t(`staff.kinds.${name}.${part}`) : t(`teamPay.rates.${name}.${part}`);

export function StarterFields<Values extends StarterValues>({
  form,
  forId,
}: {
  form: Form<Values>;
  forId?: string;
}): ReactNode {
  const { source, copyFrom, rates } = useWatch({ control: form.control }) as StarterValues;
  const colleagues = (useInstructors().data?.items ?? []).filter(({ id }) => id !== forId);
  const colleague = usePayTerms(source === 'copy' ? copyFrom : null);
  const sources = [...(Object.keys(PAY_TEMPLATES) as PayTemplate[]), 'copy' as const].filter(
    (each) => colleagues.length > 0 || (each !== 'copy' && each !== 'teamLead'),
  );
  const named = (name: FieldPath<StarterValues>) => ({ form, name: name as FieldPath<Values> });
  return (
    <>
      <ChoiceField
        {...named('source')}
        label={t('staff.starter.label')}
        options={sources.map((value) => ({ value, label: t(`teamPay.templates.${value}`) }))}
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
        PAY_TEMPLATES[source].map((name) => (
          <RateField
            optional
            key={name}
            {...named(`rates.${name}`)}
            kind={TEMPLATE_RATES[name].kind}
            label={wordsFor(name, 'rate')}
            hint={wordsFor(name, 'detail')}
          />
        ))
      )}
      {source === 'perHead' && <ClassLimitFields form={form} />}
      {source === 'teamLead' && (
        <TeamField form={form} label={t('teamPay.team')} optional={!rates.teamSales} />
      )}
    </>
  );
}
