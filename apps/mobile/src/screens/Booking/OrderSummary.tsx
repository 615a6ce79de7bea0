import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../api/checkout';
import { Fact, IconTile, Panel, Row, Text } from '../../components';
import { formatDayRange, formatRelativeDay, formatTimeRange, nameOf } from '../../locales';

/** What is being bought: a slot, or a pass with what it gives. */
export function OrderSummary({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation();
  const { slot, passType, facility } = quote;
  if (slot) {
    return (
      <Row
        title={slot.classType.name}
        colour={slot.classType.colour}
        facts={[
          formatRelativeDay(slot.day, facility.today),
          formatTimeRange(slot.startTime, slot.endTime),
          slot.instructor?.name,
        ]}
      >
        <Text variant="label" color="accent">
          {nameOf('passKind', 'oneTime')}
        </Text>
      </Row>
    );
  }
  return (
    <>
      <Row
        title={passType.name}
        leading={<IconTile name="membership" />}
        facts={[nameOf('passKind', passType.kind)]}
      />
      <Panel>
        <Fact
          label={t('booking.checkout.sessions')}
          value={passType.sessions ?? t('booking.checkout.unlimited')}
        />
        <Fact label={t('booking.checkout.validity')} value={formatDayRange(quote.startsOn, quote.endsOn)} />
        <Fact
          label={t('booking.checkout.covers')}
          value={quote.classTypes.map(({ name }) => name).join(', ')}
        />
      </Panel>
    </>
  );
}
