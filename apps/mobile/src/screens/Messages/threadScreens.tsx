import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAnswerInquiry,
  useCloseInquiry,
  useInquire,
  useInquiry,
  useInquiryMessages,
  useMarkThreadRead,
  useMyMessages,
  useSetBlocked,
} from '../../api/inquiries';
import { useFacilityPage } from '../../api/venues';
import { Banner, Button, confirm, IconButton, toast, toastError } from '../../components';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility, useManages, useViewer } from '../../session';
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
  const nav = useNav();
  const manages = useManages();
  const { name = '', status, memberId } = useInquiry(path).data ?? {};
  const messages = useInquiryMessages(path);
  const newest = messages.data?.[0];
  const closing = useCloseInquiry(path);
  const blocking = useSetBlocked(path);
  const setBlocked = (blocked: boolean): void => blocking.mutate(blocked, { onError: toastError });

  const close = (throughId: string): Promise<void> =>
    closing.mutateAsync(throughId).then(() => {
      toast(t('messages.inquiries.closed'));
      nav.back();
    }, toastError);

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
        <>
          {!!memberId && (
            <IconButton
              icon="person"
              label={t('messages.inquiries.openMember')}
              onPress={() => nav.go('MemberDetail', { memberId })}
            />
          )}
          {manages && status && status !== 'blocked' && (
            <Button compact kind="quiet" label={t('messages.inquiries.block')} onPress={askToBlock} />
          )}
        </>
      }
      below={
        status === 'open' &&
        newest && (
          <Button
            compact
            icon="check"
            label={t('messages.inquiries.close')}
            busy={closing.isPending}
            onPress={() => close(newest.id)}
          />
        )
      }
      notice={
        status === 'blocked' && (
          <Banner
            tone="neutral"
            message={t('messages.inquiries.isBlocked', { name })}
            action={
              manages && (
                <Button compact label={t('messages.inquiries.unblock')} onPress={() => setBlocked(false)} />
              )
            }
          />
        )
      }
      asStaff
      messages={messages}
      send={useAnswerInquiry(path)}
    />
  );
}
