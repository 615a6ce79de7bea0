import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAnswerInquiry,
  useInquire,
  useInquiry,
  useInquiryMessages,
  useMarkThreadRead,
  useMyMessages,
} from '../../api/inquiries';
import { useFacilityPage } from '../../api/venues';
import type { ScreenProps } from '../../navigation';
import { useFacility, useViewer } from '../../session';
import { ThreadPage } from './ThreadPage';

export function InquireScreen({ facilityId }: ScreenProps<'Inquire'>): ReactNode {
  const { t } = useTranslation();
  const messages = useMyMessages(facilityId);
  const { mutate: markRead } = useMarkThreadRead(facilityId);
  const newest = messages.data?.[0];
  const replyId = newest?.fromStaff ? newest.id : undefined;
  useEffect(() => {
    if (replyId) markRead(replyId);
  }, [replyId, markRead]);

  return (
    <ThreadPage
      title={t('messages.inquiries.inquire')}
      other={useFacilityPage(facilityId).data?.name}
      asStaff={false}
      asksName={!useViewer().profile.name && messages.data?.length === 0}
      messages={messages}
      send={useInquire(facilityId)}
    />
  );
}

export function InquiryThreadScreen({ inquiryId }: ScreenProps<'InquiryThread'>): ReactNode {
  const { t } = useTranslation();
  const path = { facilityId: useFacility().facilityId, inquiryId };
  return (
    <ThreadPage
      title={t('messages.inquiries.one')}
      other={useInquiry(path).data?.name}
      asStaff
      messages={useInquiryMessages(path)}
      send={useAnswerInquiry(path)}
    />
  );
}
