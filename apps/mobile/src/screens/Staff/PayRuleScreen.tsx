import { addMonths, firstDayOf, monthOf, type Day } from '@facility/domain/calendar';
import { stackBands, type BandedRule } from '@facility/domain/payRules/bands';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import { startFor } from '@facility/domain/payRules/spans';
import { standingOf } from '@facility/domain/payRules/story';
import { periodsOf, type Rate, type Timeline } from '@facility/domain/payRules/timeline';
import { endAfter, opensRule } from '@facility/domain/payRules/timelineSteps';
import { isInForce } from '@facility/domain/settlement/payRule';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePayTerms, type PayTerms } from '../../api/payRules';
import { Banner, Columns, Empty, Page, Panel, SectionTitle, Text, toast, WhenLoaded } from '../../components';
import { FormPage, useForm } from '../../forms';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility } from '../../session';
import { ConditionFields } from './editor/ConditionFields';
import { DayFields } from './editor/DayFields';
import { EditPreview } from './editor/EditPreview';
import { RateFields } from './editor/RateFields';
import { showOn } from './editor/refusals';
import { formFieldOf, readRuleValues, valuesOf, type RuleValues } from './editor/ruleValues';
import { useEditing } from './editor/useEditing';
import { periodOf, useSentence, useUsualStart } from './stacks';

type Mode = 'add' | 'change' | 'correct';

/** The rate being changed or corrected. */
interface Edited {
  timeline: Timeline;
  rate: Rate;
}

interface RuleFormProps {
  terms: PayTerms;
  mode: Mode;
  edited?: Edited;
  month?: string;
}

/** Next month, so that a change saved in haste reprices no class already taught. Today, if pay stops before then. */
function successorOf({ timeline, rate }: Edited, { lastDay }: PayTerms, today: Day): BandedRule {
  const { kind, startsOn } = rate.terms;
  const nextMonth = firstDayOf(addMonths(monthOf(startsOn > today ? startsOn : today), 1));
  const stopsSooner = [endAfter(timeline, startsOn), lastDay].some(
    (end) => end && end < nextMonth && end >= today,
  );
  return {
    ...rate,
    terms: { ...rate.terms, startsOn: stopsSooner ? startFor(kind, today) : nextMonth, endsOn: undefined },
  };
}

/** A rule's only rate is shown with the rule's end. */
function asEntered({ timeline, rate }: Edited): BandedRule {
  const endsOn = rate.terms.endsOn ?? (timeline.rates.length === 1 ? timeline.ends[0] : undefined);
  return { ...rate, terms: { ...rate.terms, endsOn } };
}

function findEdited(terms: PayTerms, id: string, today: Day): Edited | undefined {
  for (const timeline of terms.timelines) {
    const rate =
      timeline.id === id
        ? standingOf(timeline, terms, today)?.shown.rate
        : timeline.rates.find(({ ids }) => ids.includes(id));
    if (rate) return { timeline, rate };
  }
  return undefined;
}

function RuleForm({ terms, mode, edited, month }: RuleFormProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const sentenceOf = useSentence(terms);
  const editing = useEditing(terms);
  const blank: BandedRule = {
    terms: { kind: 'perGroupClass', startsOn: useUsualStart(month, terms) },
    higherBands: [],
  };

  const editOf = (rule: BandedRule): RuleEdit =>
    edited && mode !== 'add'
      ? { type: mode, ruleIds: edited.rate.ids, rules: stackBands(rule) }
      : { type: 'add', rules: stackBands(rule) };

  const form = useForm<RuleValues>({
    defaults: valuesOf(
      edited ? (mode === 'change' ? successorOf(edited, terms, today) : asEntered(edited)) : blank,
    ),
    onSubmit: (submitted) => {
      const { rule, problems } = readRuleValues(submitted);
      if (problems[0]) throw problems[0];
      return editing.save(editOf(rule)).catch(showOn(formFieldOf));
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
  const overlapping = terms.timelines
    .filter((timeline) => timeline.id !== edited?.timeline.id)
    .flatMap((timeline) => periodsOf(timeline, terms, 'paid'))
    .find(
      ({ rate, ...days }) =>
        rate.terms.kind === kind && isInForce({ ...rate.terms, ...days }, startsOn, endsOn),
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
            {edited && (
              <Banner
                tone="neutral"
                icon="history"
                title={t('staff.rule.was')}
                message={`${sentenceOf(edited.rate)}. ${periodOf(asEntered(edited).terms)}.`}
              />
            )}
            <RateFields form={form} values={values} />
            <ConditionFields form={form} values={values} classTypes={terms.classTypes} />
            <DayFields
              form={form}
              values={values}
              isChange={mode === 'change'}
              interrupts={!!edited && (mode === 'change' || !opensRule(edited.timeline, edited.rate))}
            />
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
                {overlapping && (
                  <Banner
                    tone="warning"
                    message={t('staff.rule.alsoRunning', { rule: sentenceOf(overlapping.rate) })}
                  />
                )}
                <EditPreview edit={editOf(rule)} editing={editing} clearRefusal={form.clearErrors} />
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
  const { today } = useFacility();
  const mode: Mode = change ? 'change' : correct ? 'correct' : 'add';
  const title = t(`staff.rule.titles.${mode}`);
  return (
    <WhenLoaded query={usePayTerms(instructorId)} title={title}>
      {(terms) => {
        const edited = findEdited(terms, change ?? correct ?? '', today);
        return edited || mode === 'add' ? (
          <RuleForm terms={terms} mode={mode} edited={edited} month={month} />
        ) : (
          <Page title={title}>
            <Empty icon="history" title={t('staff.pay.gone')} />
          </Page>
        );
      }}
    </WhenLoaded>
  );
}
