import { MAX_SEARCH_LENGTH } from '@facility/domain/textLimits';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';

interface SearchBoxProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      before={<Icon name="search" />}
      after={
        value !== '' && (
          <View style={{ marginRight: -space.md }}>
            <IconButton icon="close" color="muted" label={t('common.clear')} onPress={() => onChange('')} />
          </View>
        )
      }
    />
  );
}

/** The value once it has stopped changing, so that typing does not send a request for each key. */
export function useDebounced<Value>(value: Value, delay = 250): Value {
  const [debounced, setDebounced] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return debounced;
}
