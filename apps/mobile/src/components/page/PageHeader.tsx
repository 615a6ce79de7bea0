import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { IconButton } from '../Button';
import { Dialog } from '../dialogs/Dialog';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `IconButton`s, at the right. */
  actions?: ReactNode;
  /** A few lines behind a "?". A line break starts a paragraph. */
  help?: string;
}

export function PageHeader(props: HeaderProps & { onBack?: () => void; large: boolean }): ReactNode {
  const { title, subtitle, actions, help, onBack, large } = props;
  const { t } = useTranslation();
  const [helping, setHelping] = useState(false);
  return (
    <Inline gap="none" style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="back" color="text" label={t('common.back')} onPress={onBack} />}
      <Stack gap="none" grow>
        <Text role="heading" aria-level={1} variant={large ? 'title' : 'heading'} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions}
      {!!help && <IconButton icon="help" label={t('common.help')} onPress={() => setHelping(true)} />}
      {helping && (
        <Dialog title={title} onClose={() => setHelping(false)}>
          {help?.split(/\n+/).map((paragraph) => (
            <Text key={paragraph} color="muted">
              {paragraph}
            </Text>
          ))}
        </Dialog>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
  withBack: { paddingLeft: space.xs },
});
