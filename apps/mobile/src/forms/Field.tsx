import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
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

/** What a date needs beside its calendar button, at the usual text size. */
const DATE_WIDTH = 168;

/** Short fields side by side. With `hasDate` they go one under the other where a date would be cut off. */
export function FieldRow({ hasDate, children }: { hasDate?: boolean; children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const style = hasDate && { flexBasis: DATE_WIDTH * fontScale };
  return (
    <Inline gap="md" top wrap={hasDate}>
      {Children.map(
        children,
        (child) =>
          child && (
            <Stack grow style={style}>
              {child}
            </Stack>
          ),
      )}
    </Inline>
  );
}
