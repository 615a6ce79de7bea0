import { type Month } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMonthOverview, type MonthOverview } from '../../../api/settlement';
import {
  Banner,
  Button,
  Empty,
  IconButton,
  Loaded,
  Page,
  Pill,
  SummaryCard,
  TwoPane,
} from '../../../components';
import { usableData } from '../../../components/states';
import { useNav } from '../../../navigation';
import { useIsWide } from '../../../theme';
import { ExportButton } from '../export/ExportButton';
import { changeSentence, Figures, monthTitle, PinnedTotal, statePill } from '../parts';
import { StatementPage } from '../statement/StatementPage';
import { ExpensesSection, IncomeSection } from './accountSections';
import { PayrollSection } from './PayrollSection';
import { YearSection } from './YearSection';
import { formatMonth } from '../../../locales';

function ResultCard({ overview }: { overview: MonthOverview }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { month, currency, income, expenses, result, previous, currentMonth } = overview;
  const hasPrevious = previous.income !== 0 || previous.expenses !== 0;
  return (
    <SummaryCard
      title={monthTitle(month, currentMonth)}
      aside={<Pill {...statePill(overview.state)} />}
      figures={[{ label: t('settlement.result'), value: formatMoney(result, currency) }]}
      note={hasPrevious ? changeSentence(result - previous.result, month, currentMonth, currency) : undefined}
    >
      <Figures
        onCard
        figures={[
          {
            label: t('settlement.income.title'),
            value: formatMoney(income, currency),
            onPress: () => nav.go('Income', { month }),
          },
          {
            label: t('settlement.expenses.title'),
            value: formatMoney(expenses, currency),
            onPress: () => nav.go('Expenses', { month }),
          },
        ]}
      />
    </SummaryCard>
  );
}

function EarlierMonthNotice({
  overview,
  onMonth,
}: {
  overview: MonthOverview;
  onMonth: (month: Month) => void;
}) {
  const { t } = useTranslation();
  const { month, state, income, expenses } = overview.previous;
  if (state === 'locked' || month >= overview.currentMonth || (income === 0 && expenses === 0)) return null;
  const words = { month: formatMonth(month) };
  return (
    <Banner
      tone="warning"
      icon="lock"
      message={t('settlement.stillOpen', words)}
      action={
        <Button
          compact
          kind="quiet"
          label={t('settlement.open')}
          spokenLabel={t('settlement.openMonth', words)}
          onPress={() => onMonth(month)}
        />
      }
    />
  );
}

function MonthFooter({ overview }: { overview: MonthOverview }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { month, currency, instructorPay, state, lockBlocker } = overview;
  return (
    <PinnedTotal label={t('settlement.instructorPay')} amount={instructorPay} currency={currency}>
      {state === 'locked' ? (
        <ExportButton month={month} kind="main" />
      ) : (
        <Button
          kind={lockBlocker ? 'secondary' : 'main'}
          label={t(lockBlocker ? 'settlement.review.open' : 'settlement.review.openToLock')}
          onPress={() => nav.go('MonthReview', { month })}
        />
      )}
    </PinnedTotal>
  );
}

interface MonthPageProps {
  month: Month;
  onMonth: (month: Month) => void;
  toolbar: ReactNode;
  chosenId: string | undefined;
}

export function MonthPage({ month, onMonth, toolbar, chosenId }: MonthPageProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const isWide = useIsWide();
  const query = useMonthOverview(month);
  const overview = usableData(query);
  const entries = overview?.instructors ?? [];
  // The choice outlives its instructor in the address, so it holds only while the list has them.
  const chosen = entries.find(({ instructorId }) => instructorId === chosenId);
  const shown = chosen ?? entries.find(({ total }) => total !== 0) ?? entries[0];
  const besideId = overview ? shown?.instructorId : chosenId;
  const openStatement = (instructorId: string): void =>
    isWide ? nav.setParams({ instructorId }) : nav.go('Statement', { month, instructorId });

  const list = (
    <Page
      title={t('settlement.title')}
      help={t('settlement.help')}
      actions={
        <IconButton
          icon="staff"
          label={t('staff.title')}
          onPress={() => nav.go('Staff', overview?.state === 'draft' ? { month } : undefined)}
        />
      }
      toolbar={toolbar}
      footer={overview && <MonthFooter overview={overview} />}
    >
      <Loaded query={query}>
        {(loaded) => (
          <>
            <EarlierMonthNotice overview={loaded} onMonth={onMonth} />
            <ResultCard overview={loaded} />
            <PayrollSection
              overview={loaded}
              selectedId={isWide ? besideId : undefined}
              onOpen={openStatement}
            />
            <YearSection month={month} onMonth={onMonth} />
            <IncomeSection overview={loaded} />
            <ExpensesSection overview={loaded} />
          </>
        )}
      </Loaded>
    </Page>
  );
  const detail = besideId ? (
    <StatementPage key={besideId} beside month={month} onMonth={onMonth} instructorId={besideId} />
  ) : (
    overview && (
      <Page title={t('settlement.statement.title')}>
        <Empty icon="receipt" title={t('settlement.statement.choose')} />
      </Page>
    )
  );
  return <TwoPane list={list} detail={detail} />;
}
