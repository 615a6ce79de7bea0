import { MAX_LEVEL_NAME_LENGTH } from '@facility/domain/textLimits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLevels, useSaveLevel, type Level, type LevelInput } from '../../api/loyalty';
import { Button, confirm, toastError } from '../../components';
import { FieldRow, FormDialog, NumberField, PercentField, TextField, useForm } from '../../forms';

export function LevelDialog({ level, onClose }: { level?: Level; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const save = useSaveLevel(level?.id);
  const nextRank = (useLevels().data?.at(-1)?.rank ?? 0) + 1;
  const form = useForm<LevelInput>({
    defaults: level ?? { name: '', rank: nextRank, mileageRatePct: 0 },
    onSubmit: ({ name, rank, mileageRatePct }) => save.mutateAsync({ name, rank, mileageRatePct }),
    onSaved: onClose,
  });

  async function toggleArchived({ name, mileageRatePct, archived }: Level): Promise<void> {
    const question = {
      title: name,
      message: t('loyalty.archiveMessage'),
      confirmLabel: t('loyalty.archive'),
      danger: true,
    };
    if (!archived && !(await confirm(question))) return;
    save.mutate({ name, mileageRatePct, archived: !archived }, { onSuccess: onClose, onError: toastError });
  }

  return (
    <FormDialog
      title={t(level ? 'loyalty.edit' : 'loyalty.add')}
      form={form}
      onClose={onClose}
      footer={
        level && (
          <Button
            kind="quiet"
            label={t(level.archived ? 'loyalty.restore' : 'loyalty.archive')}
            onPress={() => toggleArchived(level)}
          />
        )
      }
    >
      <TextField
        form={form}
        name="name"
        label={t('loyalty.name')}
        maxLength={MAX_LEVEL_NAME_LENGTH}
        autoFocus={!level}
      />
      <FieldRow>
        <PercentField
          form={form}
          name="mileageRatePct"
          label={t('loyalty.rate')}
          hint={t('loyalty.rateHint')}
        />
        <NumberField
          form={form}
          name="rank"
          label={t('loyalty.rank')}
          hint={t('loyalty.rankHint')}
          min={1}
          max={1000}
        />
      </FieldRow>
    </FormDialog>
  );
}
