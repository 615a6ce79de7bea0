import { MAX_NOTICE_LENGTH, MAX_NOTICE_TITLE_LENGTH } from '@facility/domain/textLimits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteNotice,
  useNoticeBoard,
  useSaveNotice,
  type Notice,
  type NoticeInput,
} from '../../api/notices';
import { Button, confirm, ListPage, toast, toastError } from '../../components';
import { FormDialog, TextField, useForm } from '../../forms';
import { useFacility } from '../../session';
import { NoticeRow } from './NoticeRow';

function NoticeEditor({ notice, onClose }: { notice?: Notice; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { facilityId } = useFacility();
  const save = useSaveNotice(facilityId, notice?.id);
  const remove = useDeleteNotice(facilityId);
  const form = useForm<NoticeInput>({
    defaults: { title: notice?.title ?? '', body: notice?.body ?? '' },
    onSubmit: (values) => save.mutateAsync(values),
    onSaved: () => {
      toast(t(notice ? 'common.saved' : 'messages.notices.posted'));
      onClose();
    },
  });

  async function askToDelete({ id, title }: Notice): Promise<void> {
    const question = {
      title: t('messages.notices.deleteTitle'),
      message: t('messages.notices.deleteMessage', { title }),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (await confirm(question)) remove.mutate(id, { onSuccess: onClose, onError: toastError });
  }

  return (
    <FormDialog
      title={t(notice ? 'messages.notices.edit' : 'messages.notices.new')}
      form={form}
      submitLabel={notice ? undefined : t('messages.notices.post')}
      onClose={onClose}
      footer={
        notice && (
          <Button
            kind="danger"
            label={t('messages.notices.delete')}
            busy={remove.isPending}
            onPress={() => askToDelete(notice)}
          />
        )
      }
    >
      <TextField
        form={form}
        name="title"
        label={t('messages.notices.heading')}
        maxLength={MAX_NOTICE_TITLE_LENGTH}
      />
      <TextField
        form={form}
        name="body"
        label={t('messages.notices.body')}
        multiline
        maxLength={MAX_NOTICE_LENGTH}
      />
    </FormDialog>
  );
}

export function NoticesScreen(): ReactNode {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ notice?: Notice }>();
  return (
    <>
      <ListPage
        title={t('messages.notices.title')}
        help={t('messages.notices.help')}
        query={useNoticeBoard(useFacility().facilityId)}
        keyOf={(notice) => notice.id}
        renderItem={(notice) => (
          <NoticeRow
            notice={notice}
            fact={notice.audience > 0 && t('messages.notices.readBy', notice)}
            onPress={() => setEditing({ notice })}
          />
        )}
        empty={{ icon: 'notice', title: t('messages.notices.none'), message: t('messages.notices.noneHint') }}
        add={{ label: t('messages.notices.new'), onPress: () => setEditing({}) }}
      />
      {editing && <NoticeEditor notice={editing.notice} onClose={() => setEditing(undefined)} />}
    </>
  );
}
