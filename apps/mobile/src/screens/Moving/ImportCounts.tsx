import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Import } from '../../api/imports';
import { Panel, PanelRow, SummaryCard } from '../../components';
import { formatCount, joinFacts } from '../../locales';

const ASIDES = ['knownMembers', 'knownPasses', 'leftOut', 'problems'] as const;

export function ImportCounts({ state, counts, preview }: Import): ReactNode {
  const { t } = useTranslation();
  const asides = ASIDES.filter((name) => counts[name] > 0 && state !== 'undone');
  const lists = [
    ['newPassTypes', joinFacts(preview?.newPassTypes.map(({ name }) => name) ?? [])] as const,
    ['newLevels', joinFacts(preview?.newLevels ?? [])] as const,
  ].filter(([, names]) => names !== '');
  return (
    <>
      <SummaryCard
        title={t(`moving.summary.${state}`)}
        figures={[
          { label: t('moving.summary.members'), value: formatCount(counts.newMembers) },
          { label: t('moving.summary.passes'), value: formatCount(counts.newPasses) },
        ]}
      />
      {asides.length + lists.length > 0 && (
        <Panel>
          {asides.map((name) => (
            <PanelRow key={name} label={t(`moving.summary.${name}`)} value={formatCount(counts[name])} />
          ))}
          {lists.map(([name, names]) => (
            <PanelRow key={name} label={t(`moving.summary.${name}`)} detail={names} />
          ))}
        </Panel>
      )}
    </>
  );
}
