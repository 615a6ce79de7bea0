import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Page, Panel, Section, Segmented, Tappable, Text } from '../../components';
import { corner, space, useTheme } from '../../theme';
import { MODES, useAppearance } from '../../theme/appearance';
import { ACCENTS, buildTheme } from '../../theme/palette';

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { mode, accent: chosen } = useAppearance();
  return (
    <Page title={t('account.appearance.title')}>
      <Section title={t('account.appearance.theme')}>
        <Segmented
          label={t('account.appearance.theme')}
          options={MODES.map((value) => ({ value, label: t(`account.appearance.modes.${value}`) }))}
          value={mode}
          onChange={(picked) => useAppearance.setState({ mode: picked })}
        />
      </Section>
      <Section title={t('account.appearance.accent')}>
        <Panel padded>
          <Inline role="radiogroup" aria-label={t('account.appearance.accent')}>
            {ACCENTS.map((accent) => (
              <Tappable
                key={accent}
                role="radio"
                aria-checked={accent === chosen}
                onPress={() => useAppearance.setState({ accent })}
                style={styles.option}
              >
                <View style={[styles.swatch, { backgroundColor: buildTheme(scheme, accent).colors.fill }]}>
                  {accent === chosen && <Icon name="check" color="onFill" weight="bold" />}
                </View>
                <Text variant="label" color={accent === chosen ? 'accent' : 'muted'}>
                  {t(`account.appearance.accents.${accent}`)}
                </Text>
              </Tappable>
            ))}
          </Inline>
        </Panel>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: space.sm },
  swatch: {
    width: 48,
    height: 48,
    borderRadius: corner.panel,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
