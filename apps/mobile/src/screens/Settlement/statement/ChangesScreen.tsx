import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordedChanges } from '../../../api/statements';
import { ListPage, Row, Text } from '../../../components';
import { formatDay, formatTime, joinFacts, words } from '../../../locales';
import type { ScreenProps } from '../../../navigation';
import { useMonthParam } from '../months';
import { useStatementCaption } from './useStatementCaption';

export function ChangesScreen(params: ScreenProps<'StatementChanges'>): ReactNode {
  const { t } = useTranslation();
  const key = { ...params, month: useMonthParam(params.month) };
  return (
    <ListPage
      title={t('settlement.changes.title')}
      subtitle={useStatementCaption(key)}
      query={useRecordedChanges(key)}
      keyOf={({ id }) => id}
      sectionOf={({ day }) => formatDay(day)}
      renderItem={({ subject, memberId, memberName, summary, time, authorName }) => (
        <Row
          title={joinFacts([
            t(`settlement.changes.subject.${subject}`),
            memberId && words.pay.person(memberName),
          ])}
        >
          <Text>{summary}</Text>
          <Text variant="small" color="muted">
            {t('settlement.changes.by', { time: formatTime(time), name: words.pay.author(authorName) })}
          </Text>
        </Row>
      )}
      empty={{ icon: 'history', title: t('settlement.changes.none') }}
    />
  );
}
