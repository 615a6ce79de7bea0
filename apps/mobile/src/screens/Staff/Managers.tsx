import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddManager, useManagers, useRemoveManager, type Manager } from '../../api/staff';
import {
  Avatar,
  Button,
  confirm,
  IconButton,
  Loaded,
  Row,
  Section,
  Text,
  toastError,
} from '../../components';
import { ContactField, FormDialog, TextField, useForm } from '../../forms';
import { useFacility } from '../../session';

function AddManagerDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const add = useAddManager();
  const form = useForm<{ name: string; contact: string; country: string }>({
    defaults: { name: '', contact: '' },
    onSubmit: (values) => add.mutateAsync(values),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('staff.managers.add')} onClose={onClose}>
      <Text color="muted">{t('staff.managers.hint')}</Text>
      <TextField
        form={form}
        name="name"
        label={t('staff.form.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <ContactField submits form={form} name="contact" hint={t('staff.managers.contactHint')} />
    </FormDialog>
  );
}

export function Managers(): ReactNode {
  const { t } = useTranslation();
  const { isOwner, approval } = useFacility();
  const remove = useRemoveManager();
  const [adding, setAdding] = useState(false);

  async function askToRemove({ id, name }: Manager): Promise<void> {
    const question = {
      title: t('staff.managers.removeTitle', { name }),
      message: t('staff.managers.removeMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('staff.managers.confirm'), danger: true }))
      remove.mutate(id, { onError: toastError });
  }

  return (
    <Section title={t('staff.managers.title')}>
      <Loaded quiet query={useManagers()}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="muted">{t('staff.managers.none')}</Text>
          ) : (
            items.map((manager) => (
              <Row
                key={manager.id}
                leading={<Avatar name={manager.name} />}
                title={manager.name}
                facts={[
                  manager.isYou && t('staff.you'),
                  manager.contact,
                  manager.offered && t('facility.handOver.offered'),
                ]}
                action={
                  isOwner && (
                    <IconButton
                      icon="delete"
                      color="danger"
                      label={t('staff.managers.remove', { name: manager.name })}
                      onPress={() => askToRemove(manager)}
                    />
                  )
                }
              />
            ))
          )
        }
      </Loaded>
      {isOwner && approval === 'approved' ? (
        <Button compact icon="personAdd" label={t('staff.managers.add')} onPress={() => setAdding(true)} />
      ) : (
        <Text variant="small" color="muted">
          {t(isOwner ? 'administration.standing.needsApproval' : 'staff.managers.ownerOnly')}
        </Text>
      )}
      {adding && <AddManagerDialog onClose={() => setAdding(false)} />}
    </Section>
  );
}
