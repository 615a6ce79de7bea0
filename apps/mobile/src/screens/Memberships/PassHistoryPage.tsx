import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActivityEntry } from '../../api/activity';
import type { HistoryEntry, Membership } from '../../api/memberships';
import { ListPage, Panel, Segmented, type ListQuery } from '../../components';
import { formatRelativeDay, formatTime } from '../../locales';
import { ActivityLine } from './ActivityLine';
import { HistoryRow } from './HistoryRow';

const VIEWS = ['steps', 'visits'] as const;

type Item = ActivityEntry | HistoryEntry;

interface PassHistoryPageProps extends Pick<
  ComponentProps<typeof ListPage>,
  'title' | 'subtitle' | 'top' | 'footer' | 'quiet'
> {
  pass: Pick<Membership, 'today' | 'currency'>;
  steps: ListQuery<ActivityEntry>;
  visits: ListQuery<HistoryEntry>;
  /** Among the visits and payments, those of this type can be pressed. */
  opens: HistoryEntry['type'];
  onOpen: (id: string) => void;
}

/** A pass above its history by date: each step when it was taken, or each visit and payment as it now stands. */
export function PassHistoryPage(props: PassHistoryPageProps): ReactNode {
  const { pass, steps, visits, opens, onOpen, top, ...page } = props;
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('steps');
  return (
    <ListPage<Item>
      {...page}
      top={
        <>
          {top}
          <Segmented
            label={t('activity.show')}
            options={VIEWS.map((value) => ({ value, label: t(`activity.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
      query={view === 'steps' ? steps : visits}
      keyOf={(item) => `${'summary' in item ? item.kind : item.type} ${item.id}`}
      sectionOf={(item) => formatRelativeDay(item.day, pass.today)}
      renderItem={(item) =>
        'summary' in item ? (
          <Panel>
            <ActivityLine entry={item} when={formatTime(item.time)} />
          </Panel>
        ) : (
          <HistoryRow
            entry={item}
            currency={pass.currency}
            onPress={item.type === opens ? () => onOpen(item.id) : undefined}
          />
        )
      }
      empty={{
        icon: 'history',
        title: t('memberships.history.none'),
        message: t('memberships.history.noneHint'),
      }}
    />
  );
}
