import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSentMessages, type SentMessage } from '../../api/alerts';
import { ListPage, Row, Segmented, Text } from '../../components';
import { formatLocalMoment } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import { DeliveryNote } from './DeliveryNote';

const SHOWN = ['all', 'unreached'] as const;

function SentRow({ message }: { message: SentMessage }): ReactNode {
  const { t } = useTranslation();
  const { go } = useNav();
  const { name, phone, memberId, title, lines } = message;
  return (
    <Row
      title={name ?? t('schedule.roster.deleted')}
      facts={[formatLocalMoment(message), phone]}
      onPress={memberId ? () => go('MemberDetail', { memberId }) : undefined}
    >
      <Text>{title}</Text>
      <Text variant="small" color="muted">
        {lines.join('\n')}
      </Text>
      <DeliveryNote {...message} />
    </Row>
  );
}

export function SentMessagesScreen(): ReactNode {
  const { t } = useTranslation();
  const [show, setShow] = useState<(typeof SHOWN)[number]>('all');
  return (
    <ListPage
      title={t('messages.sent.title')}
      help={t('messages.sent.help')}
      toolbar={
        <Segmented
          label={t('messages.sent.filter')}
          options={SHOWN.map((value) => ({ value, label: t(`messages.sent.show.${value}`) }))}
          value={show}
          onChange={setShow}
        />
      }
      query={useSentMessages(useFacility().facilityId, show)}
      keyOf={(message) => message.id}
      renderItem={(message) => <SentRow message={message} />}
      empty={{ icon: 'mail', title: t(`messages.sent.none.${show}`), message: t('messages.sent.noneHint') }}
    />
  );
}
