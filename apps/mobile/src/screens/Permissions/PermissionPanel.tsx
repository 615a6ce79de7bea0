import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Panel, PanelRow, Pill, Section, Stack, Text, Toggle } from '../../components';
import {
  describeState,
  FeatureLine,
  FEATURES,
  StateAction,
  useFeature,
  type FeatureName,
} from '../../permissions';
import { space } from '../../theme';

const ICONS = { location: 'location', camera: 'camera', notifications: 'bell', alarms: 'clock' } as const;
const PLATFORM = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';

function Note({ label, words }: { label: string; words: string }): ReactNode {
  return (
    <Stack gap="none">
      <Text variant="label">{label}</Text>
      <Text variant="small" color="muted">
        {words}
      </Text>
    </Stack>
  );
}

/** The permission behind a feature: its purpose, live state, switch, fallbacks and how to withdraw it. */
export function PermissionPanel({ feature: featureName }: { feature: FeatureName }): ReactNode {
  const { t } = useTranslation();
  const feature = useFeature(featureName);
  const { permission, state, action } = feature;
  const { label, words, tone } = describeState(permission, state);
  const name = t(`permissions.name.${permission}`);
  const fallbacks = Object.values(FEATURES).filter((entry) => entry.permission === permission);
  const canBeUsed = state.kind !== 'unavailable' || action !== undefined;
  // Where the switch is the action, a button would say the same thing twice.
  const hasSwitch = feature.isOn || action?.kind === 'ask' || action?.kind === 'switchOn';

  return (
    <Section title={name} aside={<Pill label={label} tone={tone} />}>
      <Panel>
        <PanelRow
          icon={ICONS[permission]}
          label={t('permissions.purposeLabel')}
          detail={t(`permissions.purpose.${permission}`)}
        />
        {hasSwitch ? (
          <Toggle
            label={t(`permissions.use.${permission}`)}
            detail={words}
            value={feature.isOn}
            onChange={feature.setOn}
          />
        ) : (
          <Stack style={{ paddingVertical: space.md }}>
            <FeatureLine words={words}>
              <StateAction feature={feature} />
            </FeatureLine>
          </Stack>
        )}
        <Stack style={{ paddingVertical: space.md }}>
          <Note
            label={t('permissions.without')}
            words={fallbacks.map(({ fallback }) => t(fallback)).join(' ')}
          />
          {canBeUsed && (
            <Note
              label={t('permissions.withdraw')}
              words={t(`permissions.withdrawal.${permission === 'alarms' ? permission : PLATFORM}`, { name })}
            />
          )}
        </Stack>
      </Panel>
    </Section>
  );
}
