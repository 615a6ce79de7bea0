import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';

export const STAR_COUNTS = [1, 2, 3, 4, 5];

/** One review's stars. */
export function Stars({ stars }: { stars: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline accessible role="img" aria-label={t('common.stars', { count: stars })} style={{ gap: 2 }}>
      {STAR_COUNTS.map((count) => (
        <Icon
          key={count}
          name="star"
          size={14}
          color={count <= stars ? 'star' : 'outline'}
          weight={count <= stars ? 'fill' : 'regular'}
        />
      ))}
    </Inline>
  );
}

/** An average: "★ 4.6 (12)". */
export function Rating({ average, count }: { average: number | null; count: number }): ReactNode {
  const { t } = useTranslation();
  if (average === null || count === 0) {
    return (
      <Text variant="small" color="muted">
        {t('common.noReviews')}
      </Text>
    );
  }
  return (
    <Inline
      accessible
      role="img"
      aria-label={t('common.rating', { average: average.toFixed(1), count })}
      gap="xs"
    >
      <Icon name="star" size={14} color="star" weight="fill" />
      <Text variant="label">{average.toFixed(1)}</Text>
      <Text variant="small" color="muted">{`(${count})`}</Text>
    </Inline>
  );
}
