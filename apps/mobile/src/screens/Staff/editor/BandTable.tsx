import { edgeField, type BandMeasure } from '@facility/domain/payRules/bands';
import type { PayRuleKind } from '@facility/domain/settlement/payRule';
import type { ReactNode } from 'react';
import { useFieldArray, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Inline, Stack, Text } from '../../../components';
import { MoneyField, NumberField, type Form } from '../../../forms';
import { useFacility } from '../../../session';
import { size } from '../../../theme';
import { RateField } from './RateField';
import { BLANK_BAND, type RuleValues } from './ruleValues';

const MOST_HIGHER_BANDS = 19;

interface BandTableProps {
  form: Form<RuleValues>;
  kind: PayRuleKind;
  measure: BandMeasure;
}

function TableRow({ edge, rate, end }: { edge: ReactNode; rate: ReactNode; end?: ReactNode }): ReactNode {
  return (
    <Inline top>
      <Stack grow>{edge}</Stack>
      <Stack grow>{rate}</Stack>
      <View style={{ width: size.touch - 8 }}>{end}</View>
    </Inline>
  );
}

/** The first row is the rule's own rate and condition. The others are its higher bands. */
export function BandTable({ form, kind, measure }: BandTableProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useFacility();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'higherBands' });
  const lowestEdge = edgeField(kind, measure);

  function cells(number: number, edgeName: FieldPath<RuleValues>, rateName: FieldPath<RuleValues>) {
    const mayBeBlank = edgeName !== 'threshold';
    const edge = {
      form,
      name: edgeName,
      label: t('staff.bands.from', { number }),
      bare: true,
      optional: mayBeBlank,
      placeholder: number === 1 && mayBeBlank ? t('staff.bands.any') : undefined,
    };
    return {
      edge: measure === 'heads' ? <NumberField {...edge} /> : <MoneyField {...edge} currency={currency} />,
      rate: (
        <RateField
          bare
          form={form}
          name={rateName}
          kind={kind}
          optional={number > 1}
          label={t('staff.bands.rate', { number })}
        />
      ),
    };
  }

  return (
    <Stack gap="sm">
      <TableRow
        edge={<Text variant="label">{t(`staff.bands.edge.${measure}`)}</Text>}
        rate={<Text variant="label">{t(`staff.kinds.${kind}.rate`)}</Text>}
      />
      <TableRow {...cells(1, lowestEdge, 'rate')} />
      {fields.map(({ id }, row) => (
        <TableRow
          key={id}
          {...cells(row + 2, `higherBands.${row}.from`, `higherBands.${row}.rate`)}
          end={
            <IconButton
              icon="close"
              color="muted"
              label={t('staff.bands.remove', { number: row + 2 })}
              onPress={() => remove(row)}
            />
          }
        />
      ))}
      <Text variant="small" color="muted">
        {t(`staff.bands.hint.${measure}`)}
      </Text>
      {fields.length < MOST_HIGHER_BANDS && (
        <Button compact icon="add" label={t('staff.bands.add')} onPress={() => append(BLANK_BAND)} />
      )}
    </Stack>
  );
}
