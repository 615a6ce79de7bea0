import { ROLES, type Role } from '@facility/domain/vocabulary';
import type { ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Inline, Tappable, Text } from '../../components';
import { inputBox } from '../../components/Input';
import { Field, useField, type Form } from '../../forms';
import { nameOf } from '../../locales';
import { useTheme } from '../../theme';

export const ROLE_ICONS = {
  consumer: 'discover',
  member: 'membership',
  operator: 'facility',
  instructor: 'staff',
} as const;

export function RoleField<Values extends { role: Role }>({ form }: { form: Form<Values> }): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { value, change } = useField<Role, Values>({ form, name: 'role' as FieldPath<Values> });
  const label = t('account.signIn.role');
  return (
    <Field label={label} hint={value ? t(`account.signIn.roles.${value}`) : undefined}>
      <Inline wrap role="radiogroup" aria-label={label}>
        {ROLES.map((role) => {
          const chosen = role === value;
          const look = chosen
            ? { backgroundColor: tones.accent.ground, borderColor: colors.accent }
            : { backgroundColor: colors.card, borderColor: colors.border };
          return (
            <Tappable
              key={role}
              role="radio"
              aria-checked={chosen}
              onPress={() => change(role)}
              style={[inputBox, styles.tile, look]}
            >
              <Icon
                name={ROLE_ICONS[role]}
                color={chosen ? 'accent' : 'muted'}
                weight={chosen ? 'duotone' : 'regular'}
              />
              <Text variant="label" color={chosen ? 'accent' : 'text'}>
                {nameOf('role', role)}
              </Text>
            </Tappable>
          );
        })}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, minWidth: '45%' } });
