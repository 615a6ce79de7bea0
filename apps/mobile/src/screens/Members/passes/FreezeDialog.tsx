import { makeUpForClosures, type ClosedDays } from '@facility/domain/closures';
import { endAfterFreezing } from '@facility/domain/passes/freeze';
import { lengthOf, type DayRange } from '@facility/domain/passes/status';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useClosures } from '../../../api/closures';
import { messageOf } from '../../../api/errors';
import { useFreezePass, type DeskPass } from '../../../api/passes';
import { Banner, toast } from '../../../components';
import { DateField, FormDialog, useForm } from '../../../forms';
import { formatDay } from '../../../locales';

function effectOf(pass: DeskPass, range: DayRange, closures: ClosedDays[]): string {
  try {
    const frozen = {
      ...pass,
      endsOn: endAfterFreezing(pass, pass.freezes, range),
      freezes: [...pass.freezes, range],
    };
    const day = formatDay(makeUpForClosures(frozen, pass, closures, pass.today).endsOn);
    return t('members.freeze.effect', { count: lengthOf(range), day });
  } catch (error) {
    return messageOf(error);
  }
}

export function FreezeDialog({ pass, onClose }: { pass: DeskPass; onClose: () => void }): ReactNode {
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
  const closures = useClosures().data?.items ?? [];
  const title = t('members.freeze.title');
  return (
    <FormDialog title={title} submitLabel={title} form={form} onClose={onClose}>
      <DateField
        form={form}
        name="startsOn"
        label={t('members.freeze.startsOn')}
        min={pass.startsOn}
        max={pass.endsOn}
      />
      <DateField form={form} name="endsOn" label={t('members.freeze.endsOn')} min={startsOn} />
      <Banner
        icon="freeze"
        message={
          startsOn && endsOn ? effectOf(pass, { startsOn, endsOn }, closures) : t('members.freeze.prompt')
        }
      />
    </FormDialog>
  );
}
