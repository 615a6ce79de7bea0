import { readBands } from '@facility/domain/payRules/bands';
import { isInForce, PAY_RULE_KINDS, type PayRuleKind } from '@facility/domain/settlement/payRule';
import { hasLeft } from '@facility/domain/staff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedRule } from '../../api/payRules';
import { Banner, Button, Empty, IconTile, Row, Section, Text } from '../../components';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import type { IconName } from '../../theme';
import { RuleActionsDialog } from './RuleDialogs';
import { idsOf, periodOf, useSentence, type SavedStack, type TermsProps } from './stacks';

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

/** The same order as a statement's lines, so that a raise does not move its rule to the end. */
const stacksOf = (rules: readonly SavedRule[]): SavedStack[] =>
  PAY_RULE_KINDS.flatMap((kind) => readBands(rules.filter((rule) => rule.kind === kind)));

export function RuleList({ terms, month, canEdit }: TermsProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const sentenceOf = useSentence(terms.classTypes);
  const [openId, setOpenId] = useState('');
  const [showsEnded, setShowsEnded] = useState(false);
  const stacks = stacksOf(terms.rules);
  const groups = {
    current: stacks.filter((stack) => isInForce(stack.terms, today)),
    upcoming: stacks.filter((stack) => stack.terms.startsOn > today),
    ended: stacks
      .filter(({ terms: { endsOn = today } }) => endsOn < today)
      .sort((a, b) => b.terms.startsOn.localeCompare(a.terms.startsOn)),
  };
  const opened = stacks.find((stack) => idsOf(stack).includes(openId));
  const foldsEnded = !showsEnded && groups.ended.length > 0 && groups.ended.length < stacks.length;

  const rowOf = (stack: SavedStack): ReactNode => {
    const [id = ''] = idsOf(stack);
    const applies = stacks.includes(stack);
    return (
      <Row
        key={id}
        leading={
          <IconTile
            name={ICONS[stack.terms.kind]}
            tone={applies && !groups.ended.includes(stack) ? 'accent' : 'neutral'}
          />
        }
        title={sentenceOf(stack)}
        facts={[t(`staff.kinds.${stack.terms.kind}.name`), periodOf(stack.terms)]}
        onPress={canEdit && applies ? () => setOpenId(id) : undefined}
      />
    );
  };

  return (
    <>
      {stacks.length === 0 && (
        <Empty
          icon="money"
          title={t('staff.pay.none')}
          message={t(canEdit ? 'staff.pay.noneHint' : 'staff.pay.noneOwn')}
        />
      )}
      {groups.ended.length > 0 && groups.current.length === 0 && !hasLeft(terms.lastDay, today) && (
        <Banner tone="warning" message={t('staff.pay.noneRunning')} />
      )}
      {(['current', 'upcoming', 'ended'] as const)
        .filter((group) => groups[group].length > 0 && !(group === 'ended' && foldsEnded))
        .map((group) => (
          <Section key={group} title={t(`staff.pay.${group}`)}>
            {groups[group].map(rowOf)}
          </Section>
        ))}
      {terms.onHold.length > 0 && (
        <Section title={t('staff.pay.onHold')}>
          <Text variant="small" color="muted">
            {t('staff.pay.onHoldHint')}
          </Text>
          {stacksOf(terms.onHold).map(rowOf)}
        </Section>
      )}
      {foldsEnded && (
        <Button
          kind="quiet"
          icon="history"
          label={t('staff.pay.showEnded', { count: groups.ended.length })}
          onPress={() => setShowsEnded(true)}
        />
      )}
      {canEdit && (
        <>
          <Button
            kind="main"
            icon="add"
            label={t('staff.pay.add')}
            onPress={() => nav.go('PayRule', { instructorId: terms.instructorId, month })}
          />
          <Button
            icon="copy"
            label={t('staff.pay.template')}
            onPress={() => nav.go('PayTemplate', { instructorId: terms.instructorId, month })}
          />
        </>
      )}
      {opened && (
        <RuleActionsDialog terms={terms} stack={opened} month={month} onClose={() => setOpenId('')} />
      )}
    </>
  );
}
