import { t } from 'i18next';
import { hasCode } from '../../api';
import { confirm } from '../../components';

/** A slip of the finger would show this member's passes to another, so sharing a contact is asked about. */
export const askingToShare = <Saved>(
  save: (sharing: { refuseShared?: true }) => Promise<Saved>,
): Promise<Saved> =>
  save({ refuseShared: true }).catch(async (error: unknown) => {
    if (!hasCode(error, 'contactShared')) throw error;
    const isFamily = await confirm({
      title: t('members.form.shareTitle'),
      message: t('members.form.shareMessage', { reason: error.message }),
      confirmLabel: t('members.form.share'),
    });
    if (!isFamily) throw error;
    return save({});
  });
