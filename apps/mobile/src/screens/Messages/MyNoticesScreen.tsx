import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyNotices } from '../../api/notices';
import { ListPage } from '../../components';
import { ReadableNotice } from './NoticeRow';

export function MyNoticesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListPage
      title={t('messages.notices.title')}
      query={useMyNotices()}
      keyOf={(notice) => notice.id}
      renderItem={(notice) => <ReadableNotice notice={notice} fact={notice.facilityName} />}
      empty={{
        icon: 'notice',
        title: t('messages.notices.none'),
        message: t('messages.notices.noneForMember'),
      }}
    />
  );
}
