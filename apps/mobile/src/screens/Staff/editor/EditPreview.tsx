import { addMonths, monthOf, type Month } from '@facility/domain/calendar';
import { formatMoney, sum } from '@facility/domain/money';
import { MONTHS_AHEAD } from '@facility/domain/openMonth';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import { rulesToPreview, tryEdit, type RulesToPreview, type Trial } from '@facility/domain/payRules/preview';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../../api';
import { usePayPreview, type PayPreview } from '../../../api/payRules';
import {
  Fact,
  Inline,
  Loaded,
  Loading,
  Money,
  MonthSwitch,
  Rule,
  Section,
  Stack,
  Text,
  useDebounced,
} from '../../../components';
import { formatMonth, words } from '../../../locales';
import { useFacility } from '../../../session';
import { BackPayPreview } from './BackPayPreview';
import { RateChanges } from './RateChanges';
import type { PreviewProps } from './useEditing';

function ChangedLines({ before, after }: PayPreview): ReactNode {
  const { t } = useTranslation();
  const { currency } = before;
  // By wording and not by id, so that a band which the edit leaves alone cancels out.
  function wordsFor(line: PayPreview['after']['lines'][number]): string {
    if (line.type === 'rule') return words.payRules.ruleSentence(line.rule, currency);
    if (line.type !== 'adjustment') return t('staff.preview.refund');
    // One entered by hand is the same before and after, and so is never shown.
    return line.adjustment.backPay ? t('backPay.title') : line.id;
  }
  const amountIn = ({ lines }: PayPreview['after'], words: string): number =>
    sum(lines.filter((line) => wordsFor(line) === words).map((line) => line.amount));
  const changed = [...new Set([...before.lines, ...after.lines].map(wordsFor))]
    .map((words) => ({ words, was: amountIn(before, words), now: amountIn(after, words) }))
    .filter(({ was, now }) => was !== now);
  if (changed.length === 0)
    return (
      <Text variant="small" color="muted">
        {t('staff.preview.same')}
      </Text>
    );
  return changed.map(({ words, was, now }) => (
    <Stack key={words} gap="none">
      <Text variant="small" color="muted">
        {words}
      </Text>
      <Inline spread wrap>
        <Text variant="small">{`${formatMoney(was, currency)} → ${formatMoney(now, currency)}`}</Text>
        <Money signed variant="small" amount={now - was} currency={currency} />
      </Inline>
    </Stack>
  ));
}

function Figures({
  instructorId,
  month,
  rules,
  asIf,
  edit,
}: RulesToPreview & { instructorId: string; month: Month; edit?: RuleEdit }): ReactNode {
  const { t } = useTranslation();
  const { currency, today } = useFacility();
  return (
    <Loaded query={usePayPreview(instructorId, month, { rules, edit })}>
      {(preview) => (
        <>
          {asIf && <Text variant="small">{t('staff.preview.asIf', { month: formatMonth(month) })}</Text>}
          <Stack gap="none" role="group" aria-label={t('staff.preview.title')}>
            <Fact
              label={t('staff.preview.before')}
              value={<Money variant="body" amount={preview.before.total} currency={currency} />}
            />
            <Fact
              label={t('staff.preview.after')}
              value={<Money variant="body" amount={preview.after.total} currency={currency} />}
            />
            <Rule />
            <Fact
              strong
              label={t('staff.preview.difference')}
              value={<Money signed variant="heading" amount={preview.difference} currency={currency} />}
            />
          </Stack>
          <ChangedLines {...preview} />
          <Text variant="caption" color="muted">
            {[
              !asIf && preview.before.state === 'locked' && t('staff.preview.locked'),
              month === monthOf(today) && t('staff.preview.running'),
              t('staff.preview.unsaved'),
            ]
              .filter(Boolean)
              .join(' ')}
          </Text>
        </>
      )}
    </Loaded>
  );
}

/** The first month that changes, as far ahead as Settlement looks. */
function openingMonth({ firstMonth }: Trial, running: Month): Month {
  const furthest = addMonths(running, MONTHS_AHEAD);
  return firstMonth && firstMonth > furthest ? furthest : (firstMonth ?? running);
}

/** What an unsaved edit changes, and what a month's total would be with it. */
export function EditPreview({ edit, editing, clearRefusal }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useFacility();
  const { terms } = editing;
  const typed = JSON.stringify(edit);
  const settled = useDebounced(typed);
  const trial = useMemo(() => {
    try {
      return tryEdit(terms, JSON.parse(settled) as RuleEdit, terms);
    } catch (error) {
      return messageOf(error);
    }
  }, [terms, settled]);

  if (typed !== settled) return <Loading />;
  if (typeof trial === 'string') return <Text color="muted">{trial}</Text>;
  const month = editing.month ?? openingMonth(trial, monthOf(today));
  return (
    <>
      <RateChanges terms={terms} changes={trial.changes} />
      {trial.reachesLocked && <BackPayPreview {...{ edit, editing, clearRefusal }} />}
      <Section title={t('staff.preview.title')}>
        <MonthSwitch month={month} onChange={editing.onMonth} />
        <Figures
          instructorId={terms.instructorId}
          month={month}
          edit={trial.reachesLocked ? edit : undefined}
          {...rulesToPreview(trial, month)}
        />
      </Section>
    </>
  );
}
