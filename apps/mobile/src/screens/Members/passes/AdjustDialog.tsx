import type { Day } from '@facility/domain/calendar';
import { MAX_ADJUSTED_DAYS, MAX_ADJUSTED_SESSIONS } from '@facility/domain/passes/adjust';
import { MAX_REASON_LENGTH } from '@facility/domain/textLimits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdjustPass, type DeskPass } from '../../../api/passes';
import { toast } from '../../../components';
import {
  ChoiceField,
  DateField,
  FieldRow,
  FormDialog,
  NumberField,
  TextField,
  useForm,
} from '../../../forms';

interface AdjustValues {
  startsOn: Day;
  adds: boolean;
  sessions: number | null;
  days: number | null;
  reason: string;
}

export function AdjustDialog({ pass, onClose }: { pass: DeskPass; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const adjust = useAdjustPass(pass.id);
  const [openedWith] = useState(pass.startsOn);
  const form = useForm<AdjustValues>({
    defaults: { startsOn: openedWith, adds: true, sessions: null, days: null, reason: '' },
    onSubmit({ startsOn, adds, sessions, days, reason }) {
      const signed = (count: number | null): number | undefined =>
        count ? (adds ? count : -count) : undefined;
      return adjust.mutateAsync({
        startsOn: startsOn === openedWith ? undefined : startsOn,
        sessions: signed(sessions),
        days: signed(days),
        reason,
      });
    },
    onSaved() {
      toast(t('members.adjust.done'));
      onClose();
    },
  });
  const title = t('members.adjust.title');
  return (
    <FormDialog title={title} submitLabel={title} form={form} onClose={onClose}>
      <DateField
        form={form}
        name="startsOn"
        label={t('members.pass.startsOn')}
        hint={t('members.adjust.startHint')}
      />
      <ChoiceField
        form={form}
        name="adds"
        label={t('members.adjust.direction')}
        options={[
          { value: true, label: t('members.adjust.add') },
          { value: false, label: t('members.adjust.takeOff') },
        ]}
      />
      <FieldRow>
        {pass.totalSessions !== null && (
          <NumberField
            form={form}
            name="sessions"
            label={t('members.adjust.sessions')}
            max={MAX_ADJUSTED_SESSIONS}
            optional
          />
        )}
        <NumberField
          form={form}
          name="days"
          label={t('members.adjust.days')}
          max={MAX_ADJUSTED_DAYS}
          optional
        />
      </FieldRow>
      <TextField
        form={form}
        name="reason"
        label={t('members.sale.reason')}
        hint={t('members.adjust.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
      />
    </FormDialog>
  );
}
