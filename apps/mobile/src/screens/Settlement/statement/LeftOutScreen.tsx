import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeftOutClasses, type StatementKey } from '../../../api/statements';
import { ListPage } from '../../../components';
import { words } from '../../../locales';
import type { ScreenProps } from '../../../navigation';
import { useMonthParam } from '../months';
import { ClassRow } from '../rows';
import { useStatementCaption } from './useStatementCaption';

export interface Frame {
  title: string;
  subtitle: string;
  top?: ReactNode;
}

export function LeftOutPage({
  of,
  lineId,
  frame,
}: {
  of: StatementKey;
  lineId?: string;
  frame: Frame;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListPage
      {...frame}
      query={useLeftOutClasses(of, lineId)}
      keyOf={({ sessionId }) => sessionId}
      renderItem={(session) => (
        <ClassRow
          session={session}
          facts={[session.assisted && t('settlement.line.assisted')]}
          remark={words.pay.leftOut[session.reason]}
        />
      )}
      empty={{ icon: 'checkCircle', tone: 'success', title: t('settlement.leftOut.none') }}
    />
  );
}

export function LeftOutScreen(params: ScreenProps<'LeftOut'>): ReactNode {
  const { t } = useTranslation();
  const key = { ...params, month: useMonthParam(params.month) };
  return (
    <LeftOutPage
      of={key}
      frame={{ title: t('settlement.leftOut.row'), subtitle: useStatementCaption(key) }}
    />
  );
}
