import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Inline, Stack, Text } from '../components';
import type { Feature } from './useFeature';
import { describeState } from './wording';

/** The one button that a state offers, other than asking, which is the feature's own control. */
export function StateAction({ feature: { action } }: { feature: Feature }): ReactNode {
  const { t } = useTranslation();
  if (!action || action.kind === 'ask') return null;
  return <Button compact label={t(`permissions.actions.${action.kind}`)} onPress={action.run} />;
}

/** A line of explanation with its button, if it has one. */
export function FeatureLine({ words, children }: { words: string; children?: ReactNode }): ReactNode {
  return (
    <Inline gap="md">
      <Stack grow>
        <Text variant="small" color="muted" aria-live="polite">
          {words}
        </Text>
      </Stack>
      <Stack style={{ maxWidth: '62%' }}>{children}</Stack>
    </Inline>
  );
}

interface FeatureControlProps {
  feature: Feature;
  onStart?: () => void;
  /** Shown in place of the control while the feature is on. Without it, the control stays. */
  whileOn?: ReactNode;
  /** On a screen that the public uses, where nobody may undo the operator's switch in Settings. */
  locked?: boolean;
}

/**
 * The inline control that asks for a permission, with its reason beside it. An earlier refusal is explained
 * only once the user reaches for the feature, or loses it while looking, so that no screen nags.
 */
export function FeatureControl({ feature, onStart, whileOn, locked }: FeatureControlProps): ReactNode {
  const { t } = useTranslation();
  const { state, isOn, action } = feature;
  const [isWanted, setWanted] = useState(false);
  if (isOn && !isWanted) setWanted(true);

  if (state.kind === 'checking') return null;
  if (isOn && whileOn !== undefined) return whileOn;

  const isHopeless = state.kind === 'unavailable' && !action;
  if (isHopeless || (isWanted && !isOn && state.kind !== 'askable')) {
    return (
      <FeatureLine words={`${describeState(feature.permission, state).words} ${t(feature.fallback)}`}>
        {!(locked && action?.kind === 'switchOn') && <StateAction feature={feature} />}
      </FeatureLine>
    );
  }
  return (
    <FeatureLine words={t(state.kind === 'askable' && state.declined ? feature.fallback : feature.reason)}>
      <Button
        compact
        icon={feature.icon}
        label={t(feature.control)}
        onPress={() => {
          setWanted(true);
          onStart?.();
          feature.start();
        }}
      />
    </FeatureLine>
  );
}
