import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Tappable, Text } from '../components';
import { inputBox } from '../components/Input';
import { space, useTheme } from '../theme';

interface PickerButtonProps {
  label: string;
  /** What is chosen, in words. */
  text: string | undefined;
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a field and opens a `PickerDialog`. Its name is "label: text". */
export function PickerButton({
  label,
  text,
  placeholder,
  invalid,
  disabled,
  onPress,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shown = text || (placeholder ?? t('forms.choose'));
  return (
    <Tappable
      aria-label={`${label}: ${shown}`}
      disabled={disabled}
      onPress={onPress}
      style={[
        inputBox,
        { backgroundColor: colors.card, borderColor: invalid ? colors.danger : colors.outline },
      ]}
    >
      <Text color={text ? 'text' : 'muted'} style={{ flex: 1, fontSize: 16, paddingVertical: space.sm }}>
        {shown}
      </Text>
      <Icon name="chevronDown" size={16} />
    </Tappable>
  );
}
