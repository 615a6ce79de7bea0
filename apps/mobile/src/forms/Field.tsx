import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline, Stack, Text } from '../components';

interface FrameProps {
  label: string;
  hint?: string;
  optional?: boolean;
  bare?: boolean;
  error?: string;
  children: ReactNode;
}

/** A control's visible label, with its hint or error underneath. */
export function Field({ label, hint, optional, bare, error, children }: FrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {!bare && (
        <Inline spread>
          <Text variant="label" style={{ flexShrink: 1 }}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" color="muted">
              {t('forms.optional')}
            </Text>
          )}
        </Inline>
      )}
      {children}
      <FieldNote hint={hint} error={error} />
    </Stack>
  );
}

export function FieldNote({ hint, error }: { hint?: string; error?: string }): ReactNode {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="small" color="danger">
        {error}
      </Text>
    );
  }
  return (
    !!hint && (
      <Text variant="small" color="muted">
        {hint}
      </Text>
    )
  );
}

/** Short fields side by side. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline gap="md" top>
      {Children.map(children, (child) => child && <Stack grow>{child}</Stack>)}
    </Inline>
  );
}
