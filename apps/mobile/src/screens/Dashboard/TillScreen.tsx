import { isDay } from '@facility/domain/calendar';
import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTill, type Till } from '../../api/till';
import { Empty, Loaded, Page, Section, SummaryCard, WeekStrip } from '../../components';
import { formatFullDay } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility } from '../../session';
import { ByMethod } from './tillParts';

function Takings(till: Till): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const { day, sales, balances, refunds, methods, people } = till;
  if (methods.length === 0) {
    return <Empty icon="receipt" title={t('frontDesk.till.none')} message={t('frontDesk.till.noneHint')} />;
  }
  return (
    <>
      <SummaryCard
        title={formatFullDay(day)}
        figures={[
          { label: t('frontDesk.till.taken'), value: formatMoney(sales + balances, currency) },
          { label: t('frontDesk.till.refunded'), value: formatMoney(refunds, currency) },
        ]}
      />
      <Section title={t('frontDesk.till.byMethod')}>
        <ByMethod {...till} />
      </Section>
      {people.map(({ name, isYou, ...taken }, index) => (
        <Section
          key={index}
          title={
            isYou
              ? t('frontDesk.till.byYou')
              : name
                ? t('frontDesk.till.by', { name })
                : t('frontDesk.till.byUnnamed')
          }
        >
          <ByMethod {...taken} />
        </Section>
      ))}
    </>
  );
}

export function TillScreen(params: ScreenProps<'Till'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today, name } = useFacility();
  const day = params.day && isDay(params.day) && params.day <= today ? params.day : today;
  return (
    <Page title={t('frontDesk.till.title')} subtitle={name} help={t('frontDesk.till.help')}>
      <WeekStrip day={day} today={today} max={today} onChange={(chosen) => nav.setParams({ day: chosen })} />
      <Loaded query={useTill(day)}>{(till) => <Takings {...till} />}</Loaded>
    </Page>
  );
}
