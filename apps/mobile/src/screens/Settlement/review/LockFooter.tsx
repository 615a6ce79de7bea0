import { formatMoney, sum } from '@facility/domain/money';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { hasCode, messageOf } from '../../../api';
import { useLockMonth, type MonthOverview } from '../../../api/settlement';
import { Banner, Button, confirm, Stack, toast } from '../../../components';
import { useNav } from '../../../navigation';
import { BlockerCause } from './BlockerCause';
import { formatMonth } from '../../../locales';

const MOST_MOVES_SHOWN = 4;

/** The figures that differ between the draft that the operator meant to lock and the new one. */
function movesBetween(seen: MonthOverview, now: MonthOverview): string[] {
  const totalIn = ({ instructors }: MonthOverview, id: string): number =>
    instructors.find(({ instructorId }) => instructorId === id)?.total ?? 0;
  const figures: [name: string, before: number, after: number][] = [
    [t('settlement.income.title'), seen.income, now.income],
    [t('settlement.expenses.other'), seen.otherExpenses, now.otherExpenses],
    [t('settlement.instructorPay'), seen.instructorPay, now.instructorPay],
    ...now.instructors.map(({ instructorId, instructorName, total }): [string, number, number] => [
      instructorName,
      totalIn(seen, instructorId),
      total,
    ]),
  ];
  return figures
    .filter(([, before, after]) => before !== after)
    .slice(0, MOST_MOVES_SHOWN)
    .map(([name, before, after]) =>
      t('settlement.lock.moved', {
        name,
        before: formatMoney(before, now.currency),
        after: formatMoney(after, now.currency),
      }),
    );
}

function DraftChanged({ seen, now }: { seen: MonthOverview; now: MonthOverview }): ReactNode {
  const moves = movesBetween(seen, now);
  const movedBehind = moves.length === 0 && seen.fingerprint !== now.fingerprint;
  const lines = [
    ...(movedBehind ? [t('settlement.lock.movedBehind')] : moves),
    t('settlement.lock.checkAgain'),
  ];
  return <Banner tone="danger" title={t('settlement.lock.changed')} message={lines.join('\n')} />;
}

/** The lock is one transaction, so it has a size to tell but no percentage. */
function Locking({ overview: { month, instructors, incomeGroups } }: { overview: MonthOverview }): ReactNode {
  return (
    <Stack aria-live="polite">
      <Banner
        icon="lock"
        title={t('settlement.lock.locking', { month: formatMonth(month) })}
        message={t('settlement.lock.working', {
          count: instructors.length,
          classes: t('settlement.classes', { count: sum(instructors.map(({ heldClasses }) => heldClasses)) }),
          payments: t('settlement.income.payments', {
            count: sum(Object.values(incomeGroups).map(({ count }) => count)),
          }),
        })}
      />
    </Stack>
  );
}

export function LockFooter({ overview }: { overview: MonthOverview }): ReactNode {
  const nav = useNav();
  const { month, currency, instructorPay, fingerprint, lockBlocker } = overview;
  const lock = useLockMonth(month);
  const [seen, setSeen] = useState(overview);
  const words = { month: formatMonth(month) };

  async function askToLock(): Promise<void> {
    const confirmed = await confirm({
      title: t('settlement.lock.question', words),
      message: t('settlement.lock.warning', { amount: formatMoney(instructorPay, currency) }),
      confirmLabel: t('settlement.lock.confirm'),
    });
    if (!confirmed) return;
    setSeen(overview);
    lock.mutate(fingerprint, {
      onSuccess: () => {
        toast(t('settlement.lock.done', words));
        nav.go('Settlement', { month });
      },
    });
  }

  const first = lockBlocker?.month;
  return (
    <>
      {hasCode(lock.error, 'draftChanged') ? (
        <DraftChanged seen={seen} now={overview} />
      ) : (
        lock.error && <Banner tone="danger" message={messageOf(lock.error)} />
      )}
      {lockBlocker && (
        <Banner
          tone="neutral"
          message={lockBlocker.message}
          action={
            first && (
              <Button
                compact
                kind="quiet"
                label={t('settlement.open')}
                spokenLabel={t('settlement.openMonth', { month: formatMonth(first) })}
                onPress={() => nav.setParams({ month: first })}
              />
            )
          }
        />
      )}
      {first && lockBlocker.cause && <BlockerCause cause={lockBlocker.cause} month={first} />}
      {lock.isPending && <Locking overview={seen} />}
      <Button
        kind="main"
        icon="lock"
        label={t('settlement.lock.button', words)}
        busy={lock.isPending}
        disabled={!!lockBlocker}
        onPress={askToLock}
      />
    </>
  );
}
