import type { BandedRule } from '@facility/domain/payRules/bands';
import type { RateChange } from '@facility/domain/payRules/difference';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PayTerms } from '../../../api/payRules';
import { Section, Stack, Text } from '../../../components';
import { periodOf, useSentence } from '../stacks';

/** What an edit does, from each date on which that differs. */
export function RateChanges({ terms, changes }: { terms: PayTerms; changes: RateChange[] }): ReactNode {
  const { t } = useTranslation();
  const sentenceOf = useSentence(terms);
  const payOf = (rate?: BandedRule): string => (rate ? sentenceOf(rate) : t('payTimeline.nothing'));
  return (
    <Section title={t('payTimeline.changes')}>
      <Stack role="group" aria-label={t('payTimeline.changes')}>
        {changes.length === 0 && <Text color="muted">{t('payTimeline.noChanges')}</Text>}
        {changes.map((change) => (
          <Stack key={change.timelineId + change.startsOn} gap="none">
            <Text variant="subheading">{periodOf(change)}</Text>
            <Text color={change.after ? undefined : 'warning'}>{payOf(change.after)}</Text>
            {change.before && (
              <Text variant="small" color="muted">
                {t('payTimeline.was', { rule: sentenceOf(change.before) })}
              </Text>
            )}
          </Stack>
        ))}
      </Stack>
    </Section>
  );
}
