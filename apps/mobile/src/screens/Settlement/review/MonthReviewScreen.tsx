import { type Month } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMonthOverview,
  useMonthReview,
  type FindingGroup,
  type MonthOverview,
} from '../../../api/settlement';
import { Banner, Button, Fact, Loaded, Money, Page, Panel, Section, Text } from '../../../components';
import { usableData } from '../../../components/states';
import { formatCount, formatMonth } from '../../../locales';
import { useNav, type ScreenProps } from '../../../navigation';
import { useMonthParam } from '../months';
import { lockSentence } from '../parts';
import { FindingRow, keyOfFinding } from './FindingRow';
import { LockFooter } from './LockFooter';

/** So that a long run of one kind does not bury the next. */
const SHOWN_OF_A_KIND = 3;

function MonthFigures({ overview }: { overview: MonthOverview }): ReactNode {
  const { t } = useTranslation();
  const money = (amount: number): ReactNode => <Money amount={amount} currency={overview.currency} />;
  return (
    <Panel>
      <Fact label={t('settlement.income.title')} value={money(overview.income)} />
      <Fact label={t('settlement.instructorPay')} value={money(overview.instructorPay)} />
      <Fact label={t('settlement.expenses.other')} value={money(overview.otherExpenses)} />
      <Fact strong label={t('settlement.result')} value={money(overview.result)} />
    </Panel>
  );
}

function Group({ group: { kind, count, items }, month }: { group: FindingGroup; month: Month }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const title = t(`settlement.review.kinds.${kind}.title`);
  const showAll = t('settlement.review.showAll', { count });
  return (
    <Section title={title} aside={formatCount(count)}>
      <Text variant="small" color="muted">
        {t(`settlement.review.kinds.${kind}.advice`)}
      </Text>
      {items.slice(0, SHOWN_OF_A_KIND).map((finding) => (
        <FindingRow key={keyOfFinding(finding)} finding={finding} month={month} />
      ))}
      {count > SHOWN_OF_A_KIND && (
        <Button
          kind="quiet"
          label={showAll}
          spokenLabel={`${showAll}: ${title}`}
          onPress={() => nav.go('Findings', { month, kind })}
        />
      )}
    </Section>
  );
}

function Findings({ month }: { month: Month }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded quiet query={useMonthReview(month)}>
      {({ groups }) =>
        groups.length === 0 ? (
          <Banner tone="success" message={t('settlement.review.nothing')} />
        ) : (
          <>
            <Banner
              tone="warning"
              title={t('settlement.review.found', { count: sum(groups.map(({ count }) => count)) })}
              message={t('settlement.review.informs')}
            />
            {groups.map((group) => (
              <Group key={group.kind} group={group} month={month} />
            ))}
          </>
        )
      }
    </Loaded>
  );
}

export function MonthReviewScreen(params: ScreenProps<'MonthReview'>): ReactNode {
  const { t } = useTranslation();
  const month = useMonthParam(params.month);
  const query = useMonthOverview(month);
  const overview = usableData(query);
  return (
    <Page
      title={t('settlement.review.title')}
      subtitle={formatMonth(month)}
      footer={overview?.state === 'draft' && <LockFooter key={month} overview={overview} />}
    >
      <Loaded query={query}>
        {(loaded) => (
          <>
            <MonthFigures overview={loaded} />
            {loaded.lock ? (
              <Banner tone="success" icon="lock" message={lockSentence(loaded.lock)} />
            ) : (
              <Findings month={month} />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
