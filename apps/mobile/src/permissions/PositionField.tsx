import { formatPosition, parsePosition, type Position } from '@facility/domain/geo';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../components';
import { ParsedField, type FieldProps } from '../forms';
import { FeatureControl, FeatureLine } from './FeatureControl';
import { locate } from './locate';
import { mapObstacle, PlacesMap } from './map/PlacesMap';
import { useFeature } from './useFeature';

type PositionFieldProps<Values extends FieldValues> = Pick<FieldProps<Values>, 'form' | 'name'>;

/** An optional `{ lat, lng }`: typed, pasted, taken from the device, or pinned on the map where there is one. */
export function PositionField<Values extends FieldValues>(props: PositionFieldProps<Values>): ReactNode {
  const { form, name } = props;
  const { t } = useTranslation();
  const feature = useFeature('facilityPosition');
  const position = useWatch({ control: form.control, name }) as Position | null | undefined;
  // A tap stays `wanted` through a visit to the system's settings, so a grant there needs no second tap.
  const [lookup, setLookup] = useState<'wanted' | 'found' | 'notFound'>();
  const [mapFailed, setMapFailed] = useState(false);
  const isLocating = lookup === 'wanted' && feature.isOn;

  function place(next: Position): void {
    form.setValue(name, next as never, { shouldDirty: true });
    form.clearErrors(name);
  }
  const onLocated = useEffectEvent((found: Position | undefined) => {
    setLookup(found ? 'found' : 'notFound');
    if (found) place(found);
  });
  useEffect(() => {
    if (!isLocating) return;
    let isCurrent = true;
    void locate({ precise: true }).then((found) => isCurrent && onLocated(found));
    return () => void (isCurrent = false);
  }, [isLocating]);

  const isApproximate = feature.state.kind === 'granted' && feature.state.limit === 'approximate';
  const caution =
    lookup === 'notFound'
      ? `${t('permissions.noPosition')} ${t(feature.fallback)}`
      : lookup === 'found' && isApproximate && t('permissions.position.approximate');

  return (
    <Stack gap="sm">
      <ParsedField
        {...props}
        optional
        label={t('permissions.position.label')}
        hint={t('permissions.position.hint')}
        placeholder={t('permissions.position.example')}
        maxLength={2000}
        parse={parsePosition}
        print={formatPosition}
        // What the user types wins over a position that is still on its way.
        onType={() => setLookup(undefined)}
      />
      <FeatureControl
        feature={feature}
        onStart={() => setLookup('wanted')}
        whileOn={isLocating ? <FeatureLine words={t('permissions.locating')} /> : undefined}
      />
      {caution && (
        <Text role="status" variant="small" color="warning">
          {caution}
        </Text>
      )}
      {mapFailed && <FeatureLine words={t('permissions.map.failed')} />}
      {!mapObstacle() && !mapFailed && (
        <Stack gap="xs" style={{ height: 260 }}>
          <PlacesMap
            places={position ? [{ ...position, id: 'pin', name: t('permissions.position.label') }] : []}
            centre={position ?? undefined}
            onPick={(picked) => {
              setLookup(undefined);
              place(picked);
            }}
            onFailed={() => setMapFailed(true)}
          />
          <FeatureLine words={t('permissions.position.placePin')} />
        </Stack>
      )}
    </Stack>
  );
}
