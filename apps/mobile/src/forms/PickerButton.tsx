import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Tappable, Text } from '../components';
import { Input, inputBox } from '../components/Input';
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
  if (disabled) return <Input readOnly label={label} value={shown} />;
  return (
    <Tappable
      aria-label={`${label}: ${shown}`}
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
