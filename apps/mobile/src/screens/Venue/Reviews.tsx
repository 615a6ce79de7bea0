import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviews, type ReviewSubject } from '../../api/reviews';
import { Inline, Loaded, Panel, Section, ShowMore, Stack, Stars, Text } from '../../components';
import { formatDay, joinFacts } from '../../locales';
import { space } from '../../theme';

export function Reviews({ of }: { of: ReviewSubject }): ReactNode {
  const { t } = useTranslation();
  const query = useReviews(of);
  return (
    <Section title={t('venue.reviews.title')}>
      <Loaded quiet query={query}>
        {(reviews) =>
          reviews.length === 0 ? (
            <Text color="muted">{t('venue.reviews.none')}</Text>
          ) : (
            <Panel>
              {reviews.map((review) => (
                <Stack key={review.id} gap="xs" style={{ paddingVertical: space.md }}>
                  <Inline spread>
                    <Text variant="label" style={{ flexShrink: 1 }}>
                      {review.author ?? t('venue.reviews.formerMember')}
                    </Text>
                    <Stars stars={review.stars} />
                  </Inline>
                  {!!review.text && <Text>{review.text}</Text>}
                  <Text variant="small" color="muted">
                    {joinFacts([
                      review.className,
                      'facilityId' in of && review.instructorName,
                      formatDay(review.day),
                    ])}
                  </Text>
                </Stack>
              ))}
            </Panel>
          )
        }
      </Loaded>
      <ShowMore query={query} />
    </Section>
  );
}
