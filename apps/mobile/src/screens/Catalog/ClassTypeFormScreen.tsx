import { MAX_NAME_LENGTH } from '@facility/domain/textLimits';
import { CLASS_COLOURS, CLASS_KINDS, SPORTS } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClassTypes, useSaveClassType, type ClassType, type ClassTypeInput } from '../../api/catalog';
import { useFacilitySetup } from '../../api/facility';
import {
  ChoiceField,
  FieldRow,
  FormPage,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
  useForm,
} from '../../forms';
import { choicesOf } from '../../locales';
import type { ScreenProps } from '../../navigation';
import { newClassType, useReturnWith } from './addInPlace';
import { CatalogEntry } from './CatalogEntry';

function ClassTypeForm(props: {
  title: string;
  classTypeId?: string;
  defaults: Partial<ClassTypeInput>;
}): ReactNode {
  const { title, classTypeId, defaults } = props;
  const { t } = useTranslation();
  const save = useSaveClassType(classTypeId);
  const form = useForm<ClassTypeInput, ClassType>({
    defaults: { capacity: null, ...defaults },
    onSubmit: (values) => save.mutateAsync(values),
    onSaved: useReturnWith(newClassType),
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <FormPage title={title} form={form}>
      <TextField
        form={form}
        name="name"
        label={t('catalog.name')}
        placeholder={t('catalog.classType.example')}
        maxLength={MAX_NAME_LENGTH}
      />
      <ChoiceField
        form={form}
        name="kind"
        label={t('catalog.kind')}
        options={choicesOf('classKind', CLASS_KINDS)}
        hint={t(`catalog.classType.kindHint.${kind}`)}
      />
      <SelectField
        form={form}
        name="sport"
        label={t('catalog.classType.sport')}
        options={choicesOf('sport', SPORTS)}
      />
      <FieldRow>
        <NumberField form={form} name="capacity" label={t('catalog.classType.capacity')} min={1} />
        <NumberField
          form={form}
          name="minutes"
          label={t('catalog.classType.minutes')}
          unit={t('catalog.classType.minutesUnit')}
        />
      </FieldRow>
      <SelectField
        form={form}
        name="colour"
        label={t('catalog.classType.colour')}
        options={choicesOf('colour', CLASS_COLOURS).map((choice) => ({ ...choice, colour: choice.value }))}
      />
      {!!classTypeId && (
        <SwitchField
          form={form}
          name="archived"
          label={t('catalog.archived')}
          hint={t('catalog.classType.archivedHint')}
        />
      )}
    </FormPage>
  );
}

export function ClassTypeFormScreen({ classTypeId, name = '' }: ScreenProps<'ClassTypeForm'>): ReactNode {
  const { t } = useTranslation();
  const classTypes = useClassTypes();
  const setup = useFacilitySetup();
  const title = t(classTypeId ? 'catalog.classType.edit' : 'catalog.classType.add');
  const colour = CLASS_COLOURS[(classTypes.data?.items.length ?? 0) % CLASS_COLOURS.length];
  return (
    <CatalogEntry title={title} id={classTypeId} entries={classTypes} context={setup}>
      {(saved, { sports }) => (
        <ClassTypeForm
          title={title}
          classTypeId={classTypeId}
          defaults={saved ?? { name, kind: 'group', sport: sports[0], minutes: 60, colour }}
        />
      )}
    </CatalogEntry>
  );
}
