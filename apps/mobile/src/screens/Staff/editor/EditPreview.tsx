import { addMonths, firstDayOf, formatMonth, monthOf, type Month } from '@facility/domain/calendar';
import { formatMoney, sum } from '@facility/domain/money';
import type { RuleEdit } from '@facility/domain/payRules/edits';
import { forerunnerSentences } from '@facility/domain/payRules/history';
import { rulesToPreview, type RulesToPreview } from '@facility/domain/payRules/preview';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../../api';
import { usePayPreview, type PayPreview, type PayTerms } from '../../../api/payRules';
import {
  Banner,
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
import { words } from '../../../locales';
import { useFacility } from '../../../session';

function ChangedLines({ before, after }: PayPreview): ReactNode {
  const { t } = useTranslation();
  const { currency } = before;
  // By wording and not by id, so that a band which the edit leaves alone cancels out.
  const wordsFor = (line: PayPreview['after']['lines'][number]): string =>
    line.type === 'rule' ? words.payRules.ruleSentence(line.rule, currency) : t('staff.preview.refund');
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
}: RulesToPreview & { instructorId: string; month: Month }): ReactNode {
  const { t } = useTranslation();
  const { currency, today } = useFacility();
  return (
    <Loaded query={usePayPreview(instructorId, month, rules)}>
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

interface EditPreviewProps {
  terms: PayTerms;
  edit: RuleEdit;
  month: Month;
  onMonth: (month: Month) => void;
}

/** Last month, as the latest whole one, unless the instructor had no pay then. */
export function usePreviewMonth(
  terms: PayTerms,
  viewed?: Month,
): Pick<EditPreviewProps, 'month' | 'onMonth'> {
  const running = monthOf(useFacility().today);
  const wasPaidBefore = terms.rules.some((rule) => rule.startsOn < firstDayOf(running));
  const [month, onMonth] = useState(viewed ?? (wasPaidBefore ? addMonths(running, -1) : running));
  return { month, onMonth };
}

/** What a month's total would be with an unsaved edit. */
export function EditPreview({ terms, edit, month, onMonth }: EditPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const typed = JSON.stringify(edit);
  const debounced = useDebounced(typed);
  const trial = useMemo(() => {
    try {
      const tried = JSON.parse(debounced) as RuleEdit;
      const preview = rulesToPreview(terms.rules, tried, terms.lastDay, month);
      return { ...preview, notices: forerunnerSentences(tried, preview.difference, { ...terms, currency }) };
    } catch (error) {
      return messageOf(error);
    }
  }, [terms, debounced, month, currency]);
  const notices = typeof trial === 'string' ? [] : trial.notices;
  return (
    <>
      {notices.map((message) => (
        <Banner key={message} tone="neutral" icon="history" message={message} />
      ))}
      <Section title={t('staff.preview.title')}>
        <MonthSwitch month={month} onChange={onMonth} />
        {typed !== debounced ? (
          <Loading />
        ) : typeof trial === 'string' ? (
          <Text variant="small" color="muted">
            {trial}
          </Text>
        ) : (
          <Figures instructorId={terms.instructorId} month={month} {...trial} />
        )}
      </Section>
    </>
  );
}
