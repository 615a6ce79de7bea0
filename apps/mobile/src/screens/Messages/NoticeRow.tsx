import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkNoticeRead, type Notice } from '../../api/notices';
import { Dialog, Row, Text } from '../../components';
import { formatDay, joinFacts } from '../../locales';
import { useIsGuest } from '../../session';

interface NoticeRowProps {
  notice: Notice & { unread?: boolean };
  fact?: string | false;
}

export function NoticeRow({ notice, fact, onPress }: NoticeRowProps & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      title={notice.title}
      facts={[formatDay(notice.day), fact]}
      pill={notice.unread ? { label: t('messages.notices.unread'), tone: 'accent' } : undefined}
      onPress={onPress}
    >
      <Text variant="small" numberOfLines={1}>
        {notice.body}
      </Text>
    </Row>
  );
}

/** Opens to the whole text, which counts as reading it. */
export function ReadableNotice({ notice, fact }: NoticeRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  const markRead = useMarkNoticeRead();
  const isGuest = useIsGuest();
  function read(): void {
    setOpen(true);
    if (notice.unread !== false && !isGuest) markRead.mutate(notice.id);
  }
  return (
    <>
      <NoticeRow notice={notice} fact={fact} onPress={read} />
      {open && (
        <Dialog title={notice.title} onClose={() => setOpen(false)}>
          <Text selectable>{notice.body}</Text>
          <Text variant="small" color="muted">
            {joinFacts([notice.facilityName, formatDay(notice.day)])}
          </Text>
        </Dialog>
      )}
    </>
  );
}
