import { MAX_INQUIRY_LENGTH } from '@facility/domain/textLimits';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PagedQuery, Write } from '../../api';
import type { InquiryMessage, MessageInput } from '../../api/inquiries';
import { Empty, Loaded, ShowMore, Stack, Text } from '../../components';
import { ThreadScroller, type ThreadScrollView } from '../../components/keyboard';
import { PageFrame } from '../../components/page/Page';
import { SubmitButton, TextField, useForm, useLeaveGuard } from '../../forms';
import { formatMoment, joinFacts } from '../../locales';
import { corner, space, useTheme } from '../../theme';

function Bubble({
  message,
  isOwn,
  author,
}: {
  message: InquiryMessage;
  isOwn: boolean;
  author?: string;
}): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Stack gap="xs" style={{ alignItems: isOwn ? 'flex-end' : 'flex-start' }}>
      <Stack
        style={[
          styles.bubble,
          { backgroundColor: isOwn ? tones.accent.ground : colors.card, borderColor: colors.border },
        ]}
      >
        <Text selectable>{message.body}</Text>
      </Stack>
      <Text variant="caption" color="muted">
        {joinFacts([author, formatMoment(message.sentAt)])}
      </Text>
    </Stack>
  );
}

interface ThreadPageProps {
  title: string;
  /** The name at the other end. */
  other: string | undefined;
  asStaff: boolean;
  messages: PagedQuery<InquiryMessage>;
  send: Write<MessageInput>;
  asksName?: boolean;
  actions?: ReactNode;
  /** Shown under the newest message. */
  below?: ReactNode;
  /** Shown in place of the box, when nothing can be sent. */
  notice?: ReactNode;
}

/** One conversation, from either side, with the newest message just above the box. */
export function ThreadPage({
  title,
  other,
  asStaff,
  messages,
  send,
  asksName,
  actions,
  below,
  notice,
}: ThreadPageProps): ReactNode {
  const { t } = useTranslation();
  const scroller = useRef<ThreadScrollView>(null);
  const scrolledTo = useRef<string>(undefined);
  const form = useForm<MessageInput>({
    defaults: { body: '' },
    onSubmit: (values) => send.mutateAsync(values),
    onSaved: (): void => form.reset({ body: '' }),
  });
  useLeaveGuard(form);
  const self = t(asStaff ? 'messages.inquiries.staff' : 'messages.inquiries.you');

  function followNewest(): void {
    const newest = messages.data?.[0]?.id;
    if (newest !== scrolledTo.current) scroller.current?.scrollToEnd({ animated: false });
    scrolledTo.current = newest;
  }

  const composer = (
    <>
      {asksName && (
        <TextField form={form} name="name" label={t('messages.inquiries.yourName')} autoComplete="name" />
      )}
      <TextField
        form={form}
        name="body"
        label={t(asStaff ? 'messages.inquiries.reply' : 'messages.inquiries.message')}
        multiline
        style={styles.box}
        maxLength={MAX_INQUIRY_LENGTH}
      />
      <SubmitButton form={form} submitLabel={t('messages.inquiries.send')} />
    </>
  );

  return (
    <PageFrame title={title} subtitle={other} actions={actions} footer={notice || composer}>
      {(content) => (
        <ThreadScroller
          ref={scroller}
          tabIndex={0}
          onContentSizeChange={followNewest}
          contentContainerStyle={[content, styles.thread]}
        >
          <Loaded query={messages}>
            {(newestFirst) => (
              <>
                {newestFirst.length === 0 && (
                  <Empty
                    icon="inquiry"
                    title={t('messages.inquiries.start')}
                    message={t('messages.inquiries.startHint')}
                  />
                )}
                <ShowMore query={messages} label={t('messages.inquiries.earlier')} />
                {[...newestFirst].reverse().map((message) => {
                  const isOwn = message.fromStaff === asStaff;
                  return (
                    <Bubble key={message.id} message={message} isOwn={isOwn} author={isOwn ? self : other} />
                  );
                })}
                {below}
              </>
            )}
          </Loaded>
        </ThreadScroller>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  thread: { gap: space.md },
  // It rides on the keyboard, and on a phone it grows with its text.
  box: { minHeight: 68, maxHeight: 132 },
  bubble: {
    maxWidth: '85%',
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: corner.panel,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
