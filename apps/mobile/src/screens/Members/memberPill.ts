import type { MemberStatus } from '@facility/domain/passes/memberStatus';
import { t } from 'i18next';
import type { PillProps } from '../../components';
import { membershipPill } from '../../locales';

export const memberPill = (status: MemberStatus): PillProps =>
  status === 'noPass' ? { label: t('members.status.noPass') } : membershipPill(status);
