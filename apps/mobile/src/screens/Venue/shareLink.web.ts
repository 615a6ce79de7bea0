import { t } from 'i18next';
import { toast } from '../../components';

export async function shareLink(link: string): Promise<void> {
  await navigator.clipboard.writeText(link);
  toast(t('venue.share.copied'));
}
