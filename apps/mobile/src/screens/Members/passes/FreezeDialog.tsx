import { addDays } from '@facility/domain/calendar';
import { lengthOf, type DayRange } from '@facility/domain/passes/status';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFreezePass, type DeskPass } from '../../../api/passes';
import { Banner, toast } from '../../../components';
import { DateField, FormDialog, useForm } from '../../../forms';
import { formatDay } from '../../../locales';

export function FreezeDialog({ pass, onClose }: { pass: DeskPass; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const freeze = useFreezePass(pass.id);
  const form = useForm<DayRange>({
    defaults: { startsOn: pass.startsOn > pass.today ? pass.startsOn : pass.today, endsOn: null },
    onSubmit: (range) => freeze.mutateAsync(range),
    onSaved() {
      toast(t('members.freeze.done'));
      onClose();
    },
  });
  const [startsOn, endsOn] = useWatch({ control: form.control, name: ['startsOn', 'endsOn'] });
  const count = startsOn && endsOn ? lengthOf({ startsOn, endsOn }) : 0;
  const title = t('members.freeze.title');
  return (
    <FormDialog title={title} submitLabel={title} form={form} onClose={onClose}>
      <DateField
        form={form}
        name="startsOn"
        label={t('members.pass.startsOn')}
        min={pass.startsOn}
        max={pass.endsOn}
      />
      <DateField form={form} name="endsOn" label={t('members.pass.endsOn')} min={startsOn} />
      <Banner
        icon="freeze"
        message={
          count > 0
            ? t('members.freeze.effect', { count, day: formatDay(addDays(pass.endsOn, count)) })
            : t('members.freeze.prompt')
        }
      />
    </FormDialog>
  );
}
