import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInquiries, useMyInquiries, type Inquiry } from '../../api/inquiries';
import { Avatar, ListPage, Row, Segmented, Text } from '../../components';
import { formatMoment } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';

const STATUSES = ['open', 'answered', 'closed', 'blocked'] as const;
const TONES = { open: 'warning', answered: 'success', closed: 'neutral', blocked: 'neutral' } as const;

function InquiryRow({
  inquiry,
  title,
  isNew,
  onPress,
}: {
  inquiry: Inquiry;
  title: string;
  isNew?: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { status, updatedAt, lastMessage } = inquiry;
  return (
    <Row
      leading={<Avatar name={title} />}
      title={title}
      facts={[formatMoment(updatedAt)]}
      pill={
        isNew
          ? { label: t('messages.inquiries.newReply'), tone: 'accent' }
          : {
              label: t(`messages.inquiries.status.${status}`),
              tone: TONES[status],
            }
      }
      onPress={onPress}
    >
      <Text variant="small" numberOfLines={2}>
        {lastMessage}
      </Text>
    </Row>
  );
}

export function InquiriesScreen(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const [status, setStatus] = useState<Inquiry['status']>('open');
  return (
    <ListPage
      title={t('messages.inquiries.title')}
      toolbar={
        <Segmented
          label={t('messages.inquiries.filter')}
          options={STATUSES.map((value) => ({ value, label: t(`messages.inquiries.status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
      query={useInquiries(useFacility().facilityId, status)}
      keyOf={(inquiry) => inquiry.id}
      renderItem={(inquiry) => (
        <InquiryRow
          inquiry={inquiry}
          title={inquiry.name}
          onPress={() => go('InquiryThread', { inquiryId: inquiry.id })}
        />
      )}
      empty={{
        icon: 'inquiry',
        title: t(`messages.inquiries.none.${status}`),
        message: t('messages.inquiries.noneHint'),
      }}
    />
  );
}

export function MyInquiriesScreen(): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  return (
    <ListPage
      title={t('messages.inquiries.title')}
      query={useMyInquiries()}
      keyOf={(inquiry) => inquiry.id}
      renderItem={(inquiry) => (
        <InquiryRow
          inquiry={inquiry}
          title={inquiry.facilityName}
          isNew={inquiry.replyUnread}
          onPress={() => go('Inquire', { facilityId: inquiry.facilityId })}
        />
      )}
      empty={{
        icon: 'inquiry',
        title: t('messages.inquiries.noneOfMine'),
        message: t('messages.inquiries.noneOfMineHint'),
        action: { label: t('booking.findFacility'), onPress: () => go('Discover') },
      }}
    />
  );
}
