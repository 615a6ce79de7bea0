import { readBands } from '@facility/domain/payRules/bands';
import { isInForce, type PayRuleKind } from '@facility/domain/settlement/payRule';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PayTerms } from '../../api/payRules';
import { Banner, Button, Empty, IconTile, Row, Section } from '../../components';
import { useNav } from '../../navigation';
import { useFacility } from '../../session';
import type { IconName } from '../../theme';
import { RuleActionsDialog } from './RuleDialogs';
import { idsOf, periodOf, useSentence, type SavedStack } from './stacks';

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

export function RuleList({
  terms,
  month,
  canEdit,
}: {
  terms: PayTerms;
  month?: string;
  canEdit: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const sentenceOf = useSentence(terms.classTypes);
  const [openId, setOpenId] = useState('');
  const [showsEnded, setShowsEnded] = useState(false);
  const stacks = readBands(terms.rules);
  const groups = {
    current: stacks.filter((stack) => isInForce(stack.terms, today)),
    upcoming: stacks.filter((stack) => stack.terms.startsOn > today),
    ended: stacks.filter(({ terms: { endsOn = today } }) => endsOn < today).reverse(),
  };
  const opened = stacks.find((stack) => idsOf(stack).includes(openId));
  const foldsEnded = !showsEnded && groups.ended.length > 0 && groups.ended.length < stacks.length;
  const hasLeft = terms.lastDay !== null && terms.lastDay < today;

  const rowOf = (stack: SavedStack): ReactNode => {
    const [id = ''] = idsOf(stack);
    return (
      <Row
        key={id}
        leading={
          <IconTile
            name={ICONS[stack.terms.kind]}
            tone={groups.ended.includes(stack) ? 'neutral' : 'accent'}
          />
        }
        title={sentenceOf(stack)}
        facts={[t(`staff.kinds.${stack.terms.kind}.name`), periodOf(stack.terms)]}
        onPress={canEdit ? () => setOpenId(id) : undefined}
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
      {groups.ended.length > 0 && groups.current.length === 0 && !hasLeft && (
        <Banner tone="warning" message={t('staff.pay.noneRunning')} />
      )}
      {(['current', 'upcoming', 'ended'] as const)
        .filter((group) => groups[group].length > 0 && !(group === 'ended' && foldsEnded))
        .map((group) => (
          <Section key={group} title={t(`staff.pay.${group}`)}>
            {groups[group].map(rowOf)}
          </Section>
        ))}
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
