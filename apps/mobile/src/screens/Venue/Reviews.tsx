import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviews, type ReviewSubject } from '../../api/reviews';
import { Inline, Loaded, Panel, Section, ShowMore, Stack, Stars, Text } from '../../components';
import { formatDay, joinFacts } from '../../locales';
import { space } from '../../theme';
import { ReportButton } from '../Administration/actions';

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
                <Stack key={review.id} gap="xs" style={{ paddingTop: space.md }}>
                  <Inline spread>
                    <Text variant="label" style={{ flexShrink: 1 }}>
                      {review.author ?? t('venue.reviews.formerMember')}
                    </Text>
                    <Stars stars={review.stars} />
                  </Inline>
                  {!!review.text && <Text>{review.text}</Text>}
                  <Inline spread>
                    <Text variant="small" color="muted" style={{ flexShrink: 1 }}>
                      {joinFacts([
                        review.className,
                        'facilityId' in of && review.instructorName,
                        formatDay(review.day),
                      ])}
                    </Text>
                    <ReportButton kind="review" subjectId={review.id} />
                  </Inline>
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
