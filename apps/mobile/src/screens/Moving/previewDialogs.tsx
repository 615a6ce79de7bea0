import { FIELDS } from '@facility/domain/imports/fields';
import type { Field } from '@facility/domain/imports/fields';
import { MAX_DAYS, MAX_SESSIONS } from '@facility/domain/imports/limits';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useChangeDraft, type Preview } from '../../api/imports';
import {
  FormDialog,
  MoneyField,
  MultiSelectField,
  NumberField,
  SelectField,
  TextField,
  useForm,
  type Form,
} from '../../forms';
import { countryOptions } from '../../forms/ContactField';
import { words } from '../../locales/words';
import { useFacility } from '../../session';

interface DialogProps {
  importId: string;
  preview: Preview;
  onClose: () => void;
}

type Question = Preview['questions'][number];
type Values = Record<string, Question['answer']>;

// A question's id can hold dots, which a form reads as a path.
const nameAt = (index: number): string => `at${index}`;

function QuestionField({
  question,
  ...field
}: {
  question: Question;
  form: Form<Values>;
  name: string;
}): ReactNode {
  const { takes, message: label, options, code } = question;
  const { currency } = useFacility();
  if (takes === 'choice') return <SelectField {...field} label={label} options={options} />;
  if (takes === 'choices') return <MultiSelectField {...field} label={label} options={options} optional />;
  if (takes === 'amount') return <MoneyField {...field} label={label} currency={currency} />;
  if (takes === 'text') return <TextField {...field} label={label} />;
  return <NumberField {...field} label={label} min={1} max={code === 'size' ? MAX_SESSIONS : MAX_DAYS} />;
}

export function ChoicesDialog({ importId, preview, onClose }: DialogProps): ReactNode {
  const change = useChangeDraft(importId);
  const { questions } = preview;
  const form = useForm<Values>({
    defaults: {
      country: preview.country,
      ...Object.fromEntries(questions.map(({ answer }, index) => [nameAt(index), answer])),
    },
    onSubmit: (values) =>
      change.mutateAsync({
        country: String(values.country),
        answers: Object.fromEntries(questions.map(({ id }, index) => [id, values[nameAt(index)] ?? []])),
      }),
    onSaved: onClose,
  });
  const fields = questions.map((question, index) => ({ question, name: nameAt(index) }));
  const isOpen = ({ question }: { question: Question }): number => Number(question.answer === null);
  return (
    <FormDialog
      title={t('moving.preview.choices')}
      form={form}
      submitLabel={t('moving.preview.apply')}
      onClose={onClose}
    >
      {fields
        .sort((a, b) => isOpen(b) - isOpen(a))
        .map((field) => (
          <QuestionField key={field.question.id} form={form} {...field} />
        ))}
      <SelectField
        form={form}
        name="country"
        label={t('moving.preview.country')}
        options={countryOptions()}
      />
    </FormDialog>
  );
}

export const headingOf = ({ heading }: Preview['columns'][number], index: number): string =>
  heading || t('moving.preview.columnNumber', { number: index + 1 });

const NOT_IMPORTED = 'none';

export function ColumnsDialog({ importId, preview: { columns }, onClose }: DialogProps): ReactNode {
  const change = useChangeDraft(importId);
  const form = useForm<Record<string, Field | typeof NOT_IMPORTED>>({
    defaults: Object.fromEntries(columns.map(({ field }, index) => [nameAt(index), field ?? NOT_IMPORTED])),
    onSubmit: (values) =>
      change.mutateAsync({
        columns: columns.map(
          (_column, index) => FIELDS.find((field) => field === values[nameAt(index)]) ?? null,
        ),
      }),
    onSaved: onClose,
  });
  const options = [
    { value: NOT_IMPORTED, label: t('moving.preview.notImported') },
    ...FIELDS.map((value) => ({ value, label: words.imports.fields[value] })),
  ];
  return (
    <FormDialog
      title={t('moving.preview.columns')}
      form={form}
      submitLabel={t('moving.preview.apply')}
      onClose={onClose}
    >
      {columns.map((column, index) => (
        <SelectField
          key={index}
          form={form}
          name={nameAt(index)}
          label={headingOf(column, index)}
          hint={column.example ? t('moving.preview.example', { example: column.example }) : undefined}
          options={options}
        />
      ))}
    </FormDialog>
  );
}
