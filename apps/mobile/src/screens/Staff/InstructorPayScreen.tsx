import { monthOf } from '@facility/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayTerms, type PayTerms } from '../../api/payRules';
import { useLaterSessions } from '../../api/staff';
import { Banner, Button, Columns, Loaded, Page, Panel, PanelRow, Section } from '../../components';
import { formatDay, formatMonth, words } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { useFacility, useViewer } from '../../session';
import { BankAccountRow } from '../Settlement/payout/BankAccount';
import { PayHistory } from './PayHistory';
import { RuleList } from './RuleList';
import { viewedMonth, type TermsProps } from './stacks';
import { LastDayDialog, WithholdingDialog } from './TermsDialogs';

function LaterSessionsNotice({ terms: { instructorId, name } }: { terms: PayTerms }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  if (!useLaterSessions(instructorId).data?.length) return null;
  return (
    <Banner
      tone="warning"
      message={t('staff.lastDay.laterNotice', { name })}
      action={
        <Button
          compact
          kind="quiet"
          label={t('staff.lastDay.reassign')}
          onPress={() => nav.go('LaterSessions', { instructorId })}
        />
      }
    />
  );
}

function OtherTerms({ terms, month, canEdit }: TermsProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const [open, setOpen] = useState<'withholding' | 'lastDay'>();
  const { instructorId, lastDay } = terms;
  const statementMonth = viewedMonth(month) ?? monthOf(today);
  const opening = (dialog: typeof open) => (canEdit ? () => setOpen(dialog) : undefined);
  const close = (): void => setOpen(undefined);
  return (
    <Section title={t('staff.pay.terms')}>
      <Panel>
        <PanelRow
          icon="percent"
          label={t('staff.withholding.title')}
          detail={words.payRules.withholdingSentence(terms.withholding)}
          onPress={opening('withholding')}
        />
        <BankAccountRow payee={{ instructorId, instructorName: terms.name }} />
        <PanelRow
          icon="signOut"
          label={t('staff.lastDay.title')}
          detail={lastDay ? formatDay(lastDay) : t('staff.lastDay.unset')}
          onPress={opening('lastDay')}
        />
        <PanelRow
          icon="settlement"
          label={t('staff.pay.statement')}
          detail={formatMonth(statementMonth)}
          onPress={() => nav.go('Statement', { month: statementMonth, instructorId })}
        />
        {canEdit && (
          <PanelRow
            icon="clock"
            label={t('staff.pay.timetable')}
            detail={t('staff.pay.timetableHint')}
            onPress={() => nav.go('Timetable', { instructorId })}
          />
        )}
        {canEdit && (
          <PanelRow
            icon="person"
            label={t('staff.pay.profile')}
            detail={t('staff.pay.profileHint')}
            onPress={() => nav.go('InstructorForm', { instructorId })}
          />
        )}
      </Panel>
      {open === 'withholding' && <WithholdingDialog terms={terms} onClose={close} />}
      {open === 'lastDay' && <LastDayDialog terms={terms} onClose={close} />}
    </Section>
  );
}

export function InstructorPayScreen({ instructorId, month }: ScreenProps<'InstructorPay'>): ReactNode {
  const { t } = useTranslation();
  const query = usePayTerms(instructorId);
  const canEdit = useViewer().role === 'operator';
  return (
    <Page
      wide
      title={query.data?.name ?? t('staff.pay.title')}
      subtitle={query.data && t('staff.pay.title')}
      help={t(canEdit ? 'staff.pay.help' : 'staff.pay.ownHelp')}
    >
      <Loaded query={query}>
        {(terms) => (
          <>
            {canEdit && !!terms.lastDay && <LaterSessionsNotice terms={terms} />}
            <Columns
              left={<RuleList terms={terms} month={month} canEdit={canEdit} />}
              right={
                <>
                  <OtherTerms terms={terms} month={month} canEdit={canEdit} />
                  <PayHistory instructorId={instructorId} />
                </>
              }
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
