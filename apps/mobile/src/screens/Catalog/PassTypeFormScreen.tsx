import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useClassTypes,
  usePassTypes,
  useSavePassType,
  type ClassType,
  type PassType,
  type PassTypeInput,
} from '../../api/catalog';
import { Banner, Button } from '../../components';
import {
  ChoiceField,
  FieldRow,
  FormPage,
  MoneyField,
  MultiSelectField,
  NumberField,
  SwitchField,
  TextField,
  useForm,
} from '../../forms';
import type { ScreenProps } from '../../navigation';
import { useFacility } from '../../session';
import { newPassType, useAddClassTypeInPlace, useReturnWith } from './addInPlace';
import { CatalogEntry } from './CatalogEntry';
import { classTypeOptions } from './classTypeOptions';

const KINDS = ['oneTime', 'sessions', 'period'] as const;

interface PassTypeFormProps {
  title: string;
  saved?: PassType;
  /** What a new one starts as. */
  start: Pick<PassTypeInput, 'name' | 'kind'>;
  classTypes: ClassType[];
}

function PassTypeForm(props: PassTypeFormProps): ReactNode {
  const { title, saved, start, classTypes } = props;
  const { t } = useTranslation();
  const addClassType = useAddClassTypeInPlace();
  const { currency } = useFacility();
  const save = useSavePassType(saved?.id);
  const options = classTypeOptions(classTypes, saved?.allowedClassTypeIds);
  const form = useForm<PassTypeInput, PassType>({
    defaults: saved ?? {
      ...start,
      price: null,
      sessions: null,
      days: null,
      deskOnly: false,
      firstTimersOnly: false,
      allowedClassTypeIds: options.length === 1 ? options.map(({ value }) => value) : [],
    },
    onSubmit: (values) => save.mutateAsync(values),
    onSaved: useReturnWith(newPassType),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormPage title={title} form={form}>
      {saved && <Banner tone="neutral" message={t('catalog.passType.soldKeepTerms')} />}
      {saved?.availability === 'noClass' && <Banner tone="warning" message={t('catalog.passType.noClass')} />}
      {options.length === 0 && (
        <Banner
          message={t('catalog.passType.needsClassType')}
          action={
            <Button
              compact
              kind="quiet"
              label={t('common.add')}
              onPress={async () =>
                form.setValue('allowedClassTypeIds', [await addClassType('')], { shouldValidate: true })
              }
            />
          }
        />
      )}
      <ChoiceField
        form={form}
        name="kind"
        label={t('catalog.kind')}
        options={KINDS.map((value) => ({ value, label: t(`catalog.passType.kinds.${value}`) }))}
        hint={t(`catalog.passType.kindHint.${kind}`)}
      />
      <TextField
        form={form}
        name="name"
        label={t('catalog.name')}
        placeholder={t(`catalog.passType.example.${kind}`)}
        maxLength={MAX_NAME_LENGTH}
      />
      {kind !== 'oneTime' && (
        <FieldRow>
          {kind === 'sessions' && (
            <NumberField form={form} name="sessions" label={t('catalog.passType.sessions')} min={1} />
          )}
          <NumberField
            form={form}
            name="days"
            label={t('catalog.passType.days')}
            unit={t('catalog.passType.daysUnit')}
            min={1}
          />
        </FieldRow>
      )}
      <MoneyField form={form} name="price" label={t('catalog.passType.price')} currency={currency} />
      <MultiSelectField
        form={form}
        name="allowedClassTypeIds"
        label={t('catalog.passType.allowed')}
        hint={t('catalog.passType.allowedHint')}
        options={options}
        onAdd={addClassType}
      />
      <SwitchField
        form={form}
        name="deskOnly"
        label={t('catalog.availability.desk')}
        hint={t('catalog.passType.deskOnlyHint')}
      />
      <SwitchField
        form={form}
        name="firstTimersOnly"
        label={t('catalog.firstTimer.only')}
        hint={t('catalog.firstTimer.hint')}
      />
      {saved && (
        <SwitchField
          form={form}
          name="archived"
          label={t('catalog.archived')}
          hint={t('catalog.passType.archivedHint')}
        />
      )}
    </FormPage>
  );
}

export function PassTypeFormScreen({ passTypeId, name = '', kind }: ScreenProps<'PassTypeForm'>): ReactNode {
  const { t } = useTranslation();
  const classTypes = useClassTypes();
  const passTypes = usePassTypes();
  const title = t(passTypeId ? 'catalog.passType.edit' : 'catalog.passType.add');
  const start = { name, kind: KINDS.find((known) => known === kind) ?? 'oneTime' };
  return (
    <CatalogEntry title={title} id={passTypeId} entries={passTypes} context={classTypes}>
      {(saved, { items }) => <PassTypeForm title={title} saved={saved} start={start} classTypes={items} />}
    </CatalogEntry>
  );
}
