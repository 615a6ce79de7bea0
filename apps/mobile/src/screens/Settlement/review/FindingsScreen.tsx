import { REVIEW_KINDS } from '@facility/domain/settlement/review';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindings } from '../../../api/settlement';
import { ListPage, Text } from '../../../components';
import type { ScreenProps } from '../../../navigation';
import { useMonthParam } from '../months';
import { FindingRow, keyOfFinding } from './FindingRow';
import { formatMonth } from '../../../locales';

export function FindingsScreen(params: ScreenProps<'Findings'>): ReactNode {
  const { t } = useTranslation();
  const month = useMonthParam(params.month);
  const kind = REVIEW_KINDS.find((known) => known === params.kind) ?? REVIEW_KINDS[0];
  return (
    <ListPage
      title={t(`settlement.review.kinds.${kind}.title`)}
      subtitle={formatMonth(month)}
      top={<Text color="muted">{t(`settlement.review.kinds.${kind}.advice`)}</Text>}
      query={useFindings(month, kind)}
      keyOf={keyOfFinding}
      renderItem={(finding) => <FindingRow finding={finding} month={month} />}
      empty={{ icon: 'checkCircle', tone: 'success', title: t('settlement.review.allFixed') }}
    />
  );
}
