import { addMonths, firstDayOf, monthOf, type Day } from '@facility/domain/calendar';
import { readBands, stackBands, type BandedRule } from '@facility/domain/payRules/bands';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import { asPlanned, endFor, startFor } from '@facility/domain/payRules/spans';
import { isInForce } from '@facility/domain/settlement/payRule';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEditPayRules, usePayTerms, type PayTerms, type SavedRule } from '../../api/payRules';
import { Banner, Columns, Empty, Page, Panel, SectionTitle, Text, toast, WhenLoaded } from '../../components';
import { FormPage, useForm } from '../../forms';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility } from '../../session';
import { ConditionFields } from './editor/ConditionFields';
import { DayFields } from './editor/DayFields';
import { EditPreview, usePreviewMonth } from './editor/EditPreview';
import { RateFields } from './editor/RateFields';
import { showOn } from './editor/refusals';
import { formFieldOf, readRuleValues, valuesOf, type RuleValues } from './editor/ruleValues';
import { idsOf, periodOf, useSentence, useUsualStart, viewedMonth, type SavedStack } from './stacks';

type Mode = 'add' | 'change' | 'correct';

interface RuleFormProps {
  terms: PayTerms;
  mode: Mode;
  /** The rule being changed or corrected. */
  stack?: SavedStack;
  month?: string;
}

/** Next month, so that a change saved in haste reprices no class already taught. */
function successorOf(stack: SavedStack, today: Day): BandedRule {
  const { startsOn, endsOn } = stack.terms;
  const nextMonth = firstDayOf(addMonths(monthOf(startsOn > today ? startsOn : today), 1));
  const from =
    endsOn && endsOn < nextMonth && endsOn >= today ? startFor(stack.terms.kind, today) : nextMonth;
  return {
    ...stack,
    terms: { ...stack.terms, startsOn: from, endsOn: endsOn && endsOn >= from ? endsOn : undefined },
  };
}

/** An end that only the last day put there is left to the server, so that moving that day moves it too. */
function withPlannedEnd(rule: BandedRule, stack: SavedStack, { lastDay }: PayTerms): BandedRule {
  const terms = { ...rule.terms, plannedEnd: stack.rules[0]?.plannedEnd };
  return lastDay && terms.endsOn === endFor(terms.kind, lastDay)
    ? { ...rule, terms: asPlanned(terms) }
    : rule;
}

function RuleForm({ terms, mode, stack, month }: RuleFormProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const sentenceOf = useSentence(terms.classTypes);
  const save = useEditPayRules(terms);
  const previewMonth = usePreviewMonth(terms, viewedMonth(month));
  const blank: BandedRule = {
    terms: { kind: 'perGroupClass', startsOn: useUsualStart(month, terms) },
    higherBands: [],
  };

  const editOf = (rule: BandedRule): RuleEdit =>
    stack && mode !== 'add'
      ? { type: mode, ruleIds: idsOf(stack), rules: stackBands(rule) }
      : { type: 'add', rules: stackBands(rule) };

  const form = useForm<RuleValues>({
    defaults: valuesOf(
      stack ? withPlannedEnd(mode === 'change' ? successorOf(stack, today) : stack, stack, terms) : blank,
    ),
    onSubmit: (submitted) => {
      const { rule, problems } = readRuleValues(submitted);
      if (problems[0]) throw problems[0];
      return save.mutateAsync(editOf(rule)).catch(showOn(formFieldOf));
    },
    onSaved: () => {
      toast(t('staff.rule.saved'));
      nav.back();
    },
  });
  const values = useWatch({ control: form.control }) as RuleValues;
  const { rule, problems } = readRuleValues(values);
  const unfinished = problems.some(({ code }) => code === 'ruleFieldMissing' || code === 'bandIncomplete');
  const { kind, startsOn, endsOn = '9999' } = rule.terms;
  const edited = stack?.rules[0];
  const givesWay = (other?: SavedRule): boolean =>
    other === edited ||
    (!!edited && !!other?.ownEnd && other.chainId === edited.chainId && other.startsOn < edited.startsOn);
  const overlapping = readBands(terms.rules).find(
    (other) =>
      !givesWay(other.rules[0]) && other.terms.kind === kind && isInForce(other.terms, startsOn, endsOn),
  );

  return (
    <FormPage
      wide
      form={form}
      title={t(`staff.rule.titles.${mode}`)}
      subtitle={terms.name}
      help={t('staff.rule.help')}
      submitLabel={t('staff.rule.submit')}
    >
      <Columns
        left={
          <>
            {stack && (
              <Banner
                tone="neutral"
                icon="history"
                title={t('staff.rule.was')}
                message={`${sentenceOf(stack)}. ${periodOf(stack.terms)}.`}
              />
            )}
            <RateFields form={form} values={values} />
            <ConditionFields form={form} values={values} classTypes={terms.classTypes} />
            <DayFields form={form} values={values} isChange={mode === 'change'} />
          </>
        }
        right={
          <Panel padded>
            <SectionTitle title={t('staff.rule.reads')} />
            {problems.length > 0 ? (
              <Text color="muted">{unfinished ? t('staff.rule.incomplete') : problems[0]?.message}</Text>
            ) : (
              <>
                <Text variant="heading">{sentenceOf(rule)}</Text>
                <Text color="muted">{periodOf(rule.terms)}</Text>
                {overlapping && (
                  <Banner
                    tone="warning"
                    message={t('staff.rule.alsoRunning', { rule: sentenceOf(overlapping) })}
                  />
                )}
                <EditPreview terms={terms} edit={editOf(rule)} {...previewMonth} />
              </>
            )}
          </Panel>
        }
      />
    </FormPage>
  );
}

export function PayRuleScreen({ instructorId, change, correct, month }: ScreenProps<'PayRule'>): ReactNode {
  const { t } = useTranslation();
  const mode: Mode = change ? 'change' : correct ? 'correct' : 'add';
  const title = t(`staff.rule.titles.${mode}`);
  return (
    <WhenLoaded query={usePayTerms(instructorId)} title={title}>
      {(terms) => {
        const stack = readBands(terms.rules).find((each) => idsOf(each).includes(change ?? correct ?? ''));
        return stack || mode === 'add' ? (
          <RuleForm terms={terms} mode={mode} stack={stack} month={month} />
        ) : (
          <Page title={title}>
            <Empty icon="history" title={t('staff.pay.gone')} />
          </Page>
        );
      }}
    </WhenLoaded>
  );
}
