import { useMyInquiries } from '../../api/inquiries';
import { useMyNotices } from '../../api/notices';
import { useIsCustomer } from '../../session';

/** What facilities have written that a consumer or member has not opened. */
export function useUnread(): { notice: boolean; reply: boolean } {
  const isCustomer = useIsCustomer();
  const notices = useMyNotices(isCustomer).data;
  const threads = useMyInquiries(isCustomer).data;
  return {
    // Only the newest counts, so that a new member need not open years of notices to clear the dot.
    notice: isCustomer && notices?.[0]?.unread === true,
    reply: isCustomer && threads?.some(({ replyUnread }) => replyUnread) === true,
  };
}

export function useHasUnread(): boolean {
  const { notice, reply } = useUnread();
  return notice || reply;
}
