import { formatMoney } from '@facility/domain/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTill, type Till } from '../../api/till';
import { Button, Fact, IconTile, Loaded, Money, Panel, PanelRow, Row, Section } from '../../components';
import { joinFacts, nameOf } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';

const PARTS = ['sales', 'balances', 'refunds'] as const;

export function ByMethod({ methods, net }: Pick<Till, 'methods' | 'net'>): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const describe = (figures: Till['methods'][number]): string =>
    joinFacts(
      PARTS.map((part) => {
        const amount = formatMoney(part === 'refunds' ? -figures[part] : figures[part], currency);
        // A line breaks between the parts, never between a part's name and its amount.
        return figures[part] > 0 && t(`frontDesk.till.${part}`, { amount }).replaceAll(' ', '\u00a0');
      }),
    );
  return (
    <Panel>
      {methods.map((figures) => (
        <PanelRow
          key={figures.method}
          label={nameOf('paymentMethod', figures.method)}
          detail={describe(figures)}
          value={<Money amount={figures.net} currency={currency} />}
        />
      ))}
      {methods.length > 1 && (
        <Fact strong label={t('frontDesk.till.total')} value={<Money amount={net} currency={currency} />} />
      )}
    </Panel>
  );
}

export function TodaysTill(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const query = useTill(useFacility().today);
  const open = (): void => nav.go('Till');
  return (
    <Section
      title={t('frontDesk.till.today')}
      aside={
        !!query.data?.methods.length && (
          <Button compact kind="quiet" label={t('frontDesk.till.details')} onPress={open} />
        )
      }
    >
      <Loaded quiet query={query}>
        {(till) =>
          till.methods.length > 0 ? (
            <ByMethod {...till} />
          ) : (
            <Row
              leading={<IconTile name="receipt" tone="neutral" />}
              title={t('frontDesk.till.noneToday')}
              facts={[t('frontDesk.till.earlier')]}
              onPress={open}
            />
          )
        }
      </Loaded>
    </Section>
  );
}
