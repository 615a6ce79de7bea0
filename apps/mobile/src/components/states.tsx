import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { hasCode, isOffline, isRefusal, messageOf } from '../api/errors';
import { useIsInSight } from '../api/hooks';
import { space, type IconName, type Tone } from '../theme';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

export interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
  tone?: Tone;
}

export function Empty({ icon, title, message, action, tone }: EmptyProps): ReactNode {
  return (
    <Stack gap="lg" style={styles.centre}>
      <IconTile name={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

export function Loading(): ReactNode {
  const { t } = useTranslation();
  // A covered screen loads nothing, so its spinner would turn for ever.
  const animating = useIsInSight();
  return <ActivityIndicator animating={animating} aria-label={t('common.loading')} style={styles.centre} />;
}

export interface QueryLike<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** What stands in for data that is not here: a spinner, or the failure, with a way to try again unless it is gone. */
export function Missing({ query }: { query: QueryLike<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return <Loading />;
  return (
    <Empty
      icon={isOffline(query.error) ? 'offline' : 'warning'}
      tone="warning"
      title={messageOf(query.error)}
      action={
        hasCode(query.error, 'notFound')
          ? undefined
          : { label: t('common.retry'), icon: 'refresh', onPress: query.refetch }
      }
    />
  );
}

/** Says so when what is on screen could not be refreshed. */
export function StaleNotice({ query }: { query: QueryLike<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return null;
  return (
    <Banner
      tone="warning"
      icon={isOffline(query.error) ? 'offline' : 'warning'}
      message={isOffline(query.error) ? t('common.staleOffline') : messageOf(query.error)}
      action={<Button compact kind="quiet" label={t('common.retry')} onPress={query.refetch} />}
    />
  );
}

/** Earlier data is not shown once the server has said that it is gone or forbidden. */
export const usableData = <Data,>(query: QueryLike<Data>): Data | undefined =>
  isRefusal(query.error) ? undefined : query.data;

interface LoadedProps<Data> {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
  /** For a screen that words its own offline notice. */
  quiet?: boolean;
}

/** Gives its child the query's data, and draws the loading, error and offline states itself. */
export function Loaded<Data>({ query, children, quiet }: LoadedProps<Data>): ReactNode {
  const data = usableData(query);
  if (data === undefined) return <Missing query={query} />;
  return (
    <>
      {!quiet && <StaleNotice query={query} />}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { maxWidth: 380 },
});
