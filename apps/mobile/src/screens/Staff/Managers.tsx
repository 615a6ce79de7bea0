import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import { useState, type ReactNode } from 'react';
import { useWatch, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddManager, useChangeRole, useManagers, useRemoveManager, type Manager } from '../../api/staff';
import {
  Avatar,
  Button,
  confirm,
  IconButton,
  Inline,
  Loaded,
  Row,
  Section,
  Text,
  toastError,
} from '../../components';
import { ChoiceField, ContactField, FormDialog, TextField, useForm, type Form } from '../../forms';
import { useFacility } from '../../session';

const roleOf = (deskOnly: boolean): 'desk' | 'manager' => (deskOnly ? 'desk' : 'manager');

function RoleChoice<Values extends { deskOnly: boolean }>({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  const name = 'deskOnly' as FieldPath<Values>;
  const chosen = roleOf(!!useWatch({ control: form.control, name }));
  return (
    <ChoiceField
      form={form}
      name={name}
      label={t('staff.managers.role')}
      options={[true, false].map((value) => ({ value, label: t(`staff.managers.roles.${roleOf(value)}`) }))}
      hint={t(`staff.managers.hints.${chosen}`)}
    />
  );
}

function RoleDialog({ manager, onClose }: { manager: Manager; onClose: () => void }): ReactNode {
  const change = useChangeRole(manager.id);
  const form = useForm<{ deskOnly: boolean }>({
    defaults: { deskOnly: manager.deskOnly },
    onSubmit: (values) => change.mutateAsync(values),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={manager.name} onClose={onClose}>
      <RoleChoice form={form} />
    </FormDialog>
  );
}

function AddManagerDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const add = useAddManager();
  const form = useForm<{ name: string; contact: string; country: string; deskOnly: boolean }>({
    defaults: { name: '', contact: '', deskOnly: true },
    onSubmit: (values) => add.mutateAsync(values),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('staff.managers.add')} onClose={onClose}>
      <RoleChoice form={form} />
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
  const [changing, setChanging] = useState<Manager>();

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
                  t(`staff.managers.roles.${roleOf(manager.deskOnly)}`),
                  manager.contact,
                  manager.offered && t('facility.handOver.offered'),
                ]}
                action={
                  isOwner && (
                    <Inline gap="none">
                      <IconButton
                        icon="edit"
                        label={t('staff.managers.changeRole', { name: manager.name })}
                        onPress={() => setChanging(manager)}
                      />
                      <IconButton
                        icon="delete"
                        color="danger"
                        label={t('staff.managers.remove', { name: manager.name })}
                        onPress={() => askToRemove(manager)}
                      />
                    </Inline>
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
      {changing && <RoleDialog manager={changing} onClose={() => setChanging(undefined)} />}
    </Section>
  );
}
