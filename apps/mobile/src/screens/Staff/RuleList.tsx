import { standingOf, STANDINGS, type Standing } from '@facility/domain/payRules/story';
import { PAY_RULE_KINDS, type PayRuleKind } from '@facility/domain/settlement/payRule';
import { hasLeft } from '@facility/domain/staff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Empty, IconTile, Row, Section, Text } from '../../components';
import { formatDay } from '../../locales';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import type { IconName } from '../../theme';
import { periodOf, useSentence, type TermsProps } from './stacks';

const ICONS: Record<PayRuleKind, IconName> = {
  base: 'money',
  perGroupClass: 'class',
  perPrivateClass: 'person',
  perHour: 'clock',
  perAttendee: 'members',
  perMember: 'membership',
  lessonValuePct: 'percent',
  salesPct: 'receipt',
  excessClass: 'star',
  excessSales: 'trendUp',
};

/** The same order as a statement's lines. */
const placeOf = ({ shown }: Standing): number => PAY_RULE_KINDS.indexOf(shown.rate.terms.kind);

export function RuleList({ terms, month, canEdit }: TermsProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const sentenceOf = useSentence(terms);
  const [showsEnded, setShowsEnded] = useState(false);
  const { instructorId } = terms;
  const rules = terms.timelines
    .flatMap((timeline) => {
      const standing = standingOf(timeline, terms, today);
      return standing ? { ...standing, ruleId: timeline.id } : [];
    })
    .sort((a, b) => placeOf(a) - placeOf(b));
  const countOf = (wanted: Standing['standing']): number =>
    rules.filter(({ standing }) => standing === wanted).length;
  const foldsEnded = !showsEnded && countOf('ended') > 0 && countOf('ended') < rules.length;

  const rowOf = ({ ruleId, standing, shown, next }: (typeof rules)[number]): ReactNode => {
    const { kind } = shown.rate.terms;
    return (
      <Row
        key={ruleId}
        leading={
          <IconTile
            name={ICONS[kind]}
            tone={standing === 'current' || standing === 'upcoming' ? 'accent' : 'neutral'}
          />
        }
        title={sentenceOf(shown.rate)}
        facts={[t(`staff.kinds.${kind}.name`), periodOf(shown)]}
        onPress={() => nav.go('PayTimeline', { instructorId, ruleId, month })}
      >
        {next && (
          <Text variant="small" color="accent">
            {t('payTimeline.next', { day: formatDay(next.startsOn), rule: sentenceOf(next.rate) })}
          </Text>
        )}
      </Row>
    );
  };

  return (
    <>
      {rules.length === 0 && (
        <Empty
          icon="money"
          title={t('staff.pay.none')}
          message={t(canEdit ? 'staff.pay.noneHint' : 'staff.pay.noneOwn')}
        />
      )}
      {countOf('ended') > 0 && countOf('current') === 0 && !hasLeft(terms.lastDay, today) && (
        <Banner tone="warning" message={t('staff.pay.noneRunning')} />
      )}
      {STANDINGS.filter((group) => countOf(group) > 0 && !(group === 'ended' && foldsEnded)).map((group) => (
        <Section key={group} title={t(`staff.pay.${group}`)}>
          {group === 'onHold' && (
            <Text variant="small" color="muted">
              {t('staff.pay.onHoldHint')}
            </Text>
          )}
          {rules.filter(({ standing }) => standing === group).map(rowOf)}
        </Section>
      ))}
      {foldsEnded && (
        <Button
          kind="quiet"
          icon="history"
          label={t('staff.pay.showEnded', { count: countOf('ended') })}
          onPress={() => setShowsEnded(true)}
        />
      )}
      {canEdit && (
        <>
          <Button
            kind="main"
            icon="add"
            label={t('staff.pay.add')}
            onPress={() => nav.go('PayRule', { instructorId, month })}
          />
          <Button
            icon="copy"
            label={t('staff.pay.template')}
            onPress={() => nav.go('PayTemplate', { instructorId, month })}
          />
        </>
      )}
    </>
  );
}
