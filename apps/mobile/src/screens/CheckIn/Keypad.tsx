import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Icon, Inline, Stack, Tappable, Text } from '../../components';
import { corner, useTheme } from '../../theme';
import type { Desk } from './useDesk';

const ROWS = ['123', '456', '789'];
const PLACES = [0, 1, 2, 3];
/** The header, the digits and the button. The keys share what is left, so they grow on a tablet held either way. */
const AROUND_THE_KEYS = 440;

function Key({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress: () => void;
  children?: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const minHeight = Math.max(52, Math.min(96, width / 7, (height - AROUND_THE_KEYS) / 4));
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.key, { minHeight, backgroundColor: colors.sunken }]}
    >
      {children ?? <Text variant="title">{label}</Text>}
    </Tappable>
  );
}

export function Keypad({ desk: { digits, isBusy, setEntry, submit, reset } }: { desk: Desk }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const digitKey = (digit: string): ReactNode => (
    <Key key={digit} label={digit} onPress={() => setEntry(digits + digit)} />
  );
  return (
    <Stack gap="md">
      <Text variant="subheading" align="center">
        {t('checkIn.kiosk.prompt')}
      </Text>
      <Inline
        accessible
        role="img"
        aria-label={t('checkIn.kiosk.entered', { digits: [...digits].join(' ') })}
        gap="md"
        style={styles.places}
      >
        {PLACES.map((place) => (
          <View
            key={place}
            style={[styles.place, { borderColor: place === digits.length ? colors.accent : colors.outline }]}
          >
            <Text variant="figure" maxFontSizeMultiplier={1.2}>
              {digits[place]}
            </Text>
          </View>
        ))}
      </Inline>
      <Stack gap="sm">
        {ROWS.map((row) => (
          <Inline key={row}>{[...row].map(digitKey)}</Inline>
        ))}
        <Inline>
          <Key label={t('checkIn.kiosk.clear')} onPress={reset}>
            <Text variant="subheading" color="muted">
              {t('checkIn.kiosk.clear')}
            </Text>
          </Key>
          {digitKey('0')}
          <Key label={t('checkIn.kiosk.erase')} onPress={() => setEntry(digits.slice(0, -1))}>
            <Icon name="backspace" size={26} />
          </Key>
        </Inline>
      </Stack>
      <Button
        kind="main"
        label={t('checkIn.kiosk.submit')}
        busy={isBusy && !digits}
        onPress={() => submit(digits)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  places: { justifyContent: 'center' },
  place: { width: 52, height: 60, alignItems: 'center', justifyContent: 'center', borderBottomWidth: 3 },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: corner.control },
});
