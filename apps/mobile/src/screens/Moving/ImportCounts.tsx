import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Import } from '../../api/imports';
import { Fact, Panel, SummaryCard } from '../../components';
import { formatCount, joinFacts } from '../../locales';

const ASIDES = ['knownMembers', 'knownPasses', 'leftOut', 'problems'] as const;

export function ImportCounts({ state, counts, preview }: Import): ReactNode {
  const { t } = useTranslation();
  const facts = [
    ...ASIDES.map((name) => [name, counts[name] > 0 ? formatCount(counts[name]) : ''] as const),
    ['newPassTypes', joinFacts(preview?.newPassTypes.map(({ name }) => name) ?? [])] as const,
    ['newLevels', joinFacts(preview?.newLevels ?? [])] as const,
  ].filter(([, value]) => value !== '' && state !== 'undone');
  return (
    <>
      <SummaryCard
        title={t(`moving.summary.${state}`)}
        figures={[
          { label: t('moving.summary.members'), value: formatCount(counts.newMembers) },
          { label: t('moving.summary.passes'), value: formatCount(counts.newPasses) },
        ]}
      />
      {facts.length > 0 && (
        <Panel>
          {facts.map(([name, value]) => (
            <Fact key={name} label={t(`moving.summary.${name}`)} value={value} />
          ))}
        </Panel>
      )}
    </>
  );
}
