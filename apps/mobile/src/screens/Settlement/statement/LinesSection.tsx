import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statement } from '../../../api/statements';
import { Banner, Button, Panel, Section, Tappable } from '../../../components';
import { useNav } from '../../../navigation';
import { space } from '../../../theme';
import { useIsOperator } from '../months';
import { LineSummary } from './LineSummary';

export function LinesSection({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const { month, instructorId, lines, state } = statement;
  const key = { month, instructorId };
  const canEdit = useIsOperator() && state === 'draft';
  return (
    <Section title={t('settlement.statement.lines')}>
      {lines.length > 0 ? (
        <Panel>
          {lines.map((line) => (
            <Tappable
              key={line.id}
              style={{ paddingVertical: space.md }}
              onPress={() => nav.go('StatementLine', { ...key, lineId: line.id })}
            >
              <LineSummary opens line={line} statement={statement} />
            </Tappable>
          ))}
        </Panel>
      ) : (
        <Banner
          tone="neutral"
          message={t('settlement.statement.noLines')}
          action={
            canEdit && (
              <Button
                compact
                kind="quiet"
                label={t('settlement.statement.setPay')}
                onPress={() => nav.go('InstructorPay', key)}
              />
            )
          }
        />
      )}
      {canEdit && (
        <Button icon="add" label={t('settlement.adjustment.add')} onPress={() => nav.go('Adjustment', key)} />
      )}
    </Section>
  );
}
