import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAnswerInquiry,
  useInquire,
  useInquiry,
  useInquiryMessages,
  useMarkThreadRead,
  useMyMessages,
  useSetBlocked,
} from '../../api/inquiries';
import { useFacilityPage } from '../../api/venues';
import { Banner, Button, confirm, toastError } from '../../components';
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
  const { name = '', status } = useInquiry(path).data ?? {};
  const blocking = useSetBlocked(path);
  const setBlocked = (blocked: boolean): void => blocking.mutate(blocked, { onError: toastError });

  async function askToBlock(): Promise<void> {
    const isSure = await confirm({
      title: t('messages.inquiries.blockTitle', { name }),
      message: t('messages.inquiries.blockMessage'),
      confirmLabel: t('messages.inquiries.block'),
      danger: true,
    });
    if (isSure) setBlocked(true);
  }

  return (
    <ThreadPage
      title={t('messages.inquiries.one')}
      other={name}
      actions={
        status &&
        status !== 'blocked' && (
          <Button compact kind="quiet" label={t('messages.inquiries.block')} onPress={askToBlock} />
        )
      }
      notice={
        status === 'blocked' && (
          <Banner
            tone="neutral"
            message={t('messages.inquiries.isBlocked', { name })}
            action={
              <Button compact label={t('messages.inquiries.unblock')} onPress={() => setBlocked(false)} />
            }
          />
        )
      }
      asStaff
      messages={useInquiryMessages(path)}
      send={useAnswerInquiry(path)}
    />
  );
}
