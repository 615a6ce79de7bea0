import { formatMoney } from '@facility/domain/money';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { ImportRow } from '../../api/imports';
import { Row, Text, type PillProps } from '../../components';
import { formatDay, formatDayRange, joinFacts } from '../../locales';
import { useFacility } from '../../session';

const TONES = {
  waiting: 'warning',
  leftOut: 'neutral',
  repeated: 'neutral',
  problem: 'danger',
  passedOver: 'neutral',
} as const;

function pillOf({ outcome, person, pass }: ImportRow): PillProps {
  if (outcome !== 'read') return { label: t(`moving.row.${outcome}`), tone: TONES[outcome] };
  if (!person?.isKnown) return { label: t('moving.row.newMember'), tone: 'success' };
  return pass && !pass.isKnown
    ? { label: t('moving.row.newPass'), tone: 'success' }
    : { label: t('moving.row.known') };
}

export function PreviewRow({ row }: { row: ImportRow }): ReactNode {
  const { currency } = useFacility();
  const { person, pass } = row;
  const number = t('moving.row.number', { row: row.row });
  return (
    <Row
      title={person?.name || row.text}
      facts={[
        number,
        ...(person?.contacts.map(({ text }) => text) ?? []),
        person?.level,
        !!person?.mileage && t('moving.row.mileage', { amount: formatMoney(person.mileage, currency) }),
      ]}
      pill={pillOf(row)}
    >
      {pass && (
        <Text variant="small">
          {joinFacts([
            pass.name,
            pass.totalSessions === null
              ? t('moving.row.unlimited')
              : t('moving.row.sessions', { left: pass.remainingSessions ?? 0, total: pass.totalSessions }),
            formatMoney(pass.value, currency),
            t('moving.row.days', { first: formatDay(pass.startsOn), last: formatDay(pass.endsOn) }),
            ...pass.freezes.map(({ startsOn, endsOn }) =>
              t('moving.row.frozen', { days: formatDayRange(startsOn, endsOn) }),
            ),
          ])}
        </Text>
      )}
      {!!person?.notes && (
        <Text variant="small" color="muted" numberOfLines={2}>
          {person.notes}
        </Text>
      )}
      {[...row.problems, ...row.notices].map(({ message }, index) => (
        <Text key={index} variant="small" color={index < row.problems.length ? 'danger' : 'warning'}>
          {message}
        </Text>
      ))}
    </Row>
  );
}
