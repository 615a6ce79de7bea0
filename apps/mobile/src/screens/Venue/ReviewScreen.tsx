import { MAX_REVIEW_LENGTH } from '@facility/domain/textLimits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooking } from '../../api/bookings';
import { useWriteReview, type ReviewInput } from '../../api/reviews';
import { Icon, Inline, Row, Tappable, Text, toast } from '../../components';
import { STAR_COUNTS } from '../../components/Stars';
import { Field, FormPage, TextField, useField, useForm, type Form } from '../../forms';
import { formatDay } from '../../locales';
import { useNav, type ScreenProps } from '../../navigation';
import { space } from '../../theme';

function StarsField({ form }: { form: Form<ReviewInput> }): ReactNode {
  const { t } = useTranslation();
  const { value, error, change } = useField<number, ReviewInput>(
    { form, name: 'stars' },
    (stars) => stars === null && t('venue.reviews.chooseStars'),
  );
  const label = t('venue.reviews.rating');
  return (
    <Field label={label} error={error}>
      <Inline gap="none" role="radiogroup" aria-label={label}>
        {STAR_COUNTS.map((count) => {
          const lit = count <= (value ?? 0);
          return (
            <Tappable
              key={count}
              role="radio"
              aria-checked={count === value}
              aria-label={t('common.stars', { count })}
              onPress={() => change(count)}
              style={{ padding: space.sm }}
            >
              <Icon
                name="star"
                size={36}
                color={lit ? 'star' : 'outline'}
                weight={lit ? 'fill' : 'regular'}
              />
            </Tappable>
          );
        })}
      </Inline>
    </Field>
  );
}

export function ReviewScreen({ bookingId }: ScreenProps<'Review'>): ReactNode {
  const { t } = useTranslation();
  const { back } = useNav();
  const { session, facility } = useBooking(bookingId).data ?? {};
  const write = useWriteReview(bookingId);
  const form = useForm<ReviewInput>({
    defaults: { stars: null, text: '' },
    onSubmit: (values) => write.mutateAsync(values),
    onSaved: () => {
      toast(t('venue.reviews.thanks'));
      back();
    },
  });
  return (
    <FormPage title={t('venue.reviews.write')} form={form} submitLabel={t('venue.reviews.submit')}>
      {session && (
        <Row
          colour={session.classType.colour}
          title={session.classType.name}
          facts={[formatDay(session.day), session.instructor?.name, facility?.name]}
        />
      )}
      <StarsField form={form} />
      <TextField
        form={form}
        name="text"
        label={t('venue.reviews.text')}
        optional
        multiline
        maxLength={MAX_REVIEW_LENGTH}
      />
      <Text variant="small" color="muted">
        {t('venue.reviews.public')}
      </Text>
    </FormPage>
  );
}
