import { isLocked } from '@facility/domain/openMonth';
import { standingOf } from '@facility/domain/payRules/story';
import { firstPaidDay, type Rate, type Timeline } from '@facility/domain/payRules/timeline';
import { finalEnd } from '@facility/domain/payRules/timelineSteps';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayTerms, type PayTerms } from '../../../api/payRules';
import {
  Banner,
  Columns,
  Dialog,
  Empty,
  Page,
  Panel,
  PanelRow,
  Section,
  Stack,
  Text,
  WhenLoaded,
} from '../../../components';
import { useNav, type ScreenProps } from '../../../navigation';
import { useFacility, useViewer } from '../../../session';
import { useSentence } from '../stacks';
import { Chapters } from './Chapters';
import { StopDialog, type Stop } from './StopDialog';

interface RuleProps {
  terms: PayTerms;
  timeline: Timeline;
  month?: string;
}

interface ActionsProps extends RuleProps {
  /** The rate that was opened. Without it, the actions are the whole rule's. */
  rate?: Rate;
  onLeave?: () => void;
  onStop: (stop: Stop) => void;
}

function Actions({ terms, timeline, month, rate, onLeave, onStop }: ActionsProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const subject = rate ? 'change' : 'rule';
  const rates = rate ? [rate] : timeline.rates;
  const locked = rates.some((each) => isLocked(terms, firstPaidDay(each)));
  const corrected = rates.length === 1 ? rates[0] : undefined;
  const end = (rate ? rate.terms.endsOn : finalEnd(timeline)) ? 'moveEnd' : 'end';

  function edit(params: { change: string } | { correct?: string }): void {
    onLeave?.();
    nav.go('PayRule', { instructorId: terms.instructorId, month, ...params });
  }

  const rowOf = (action: 'end' | 'moveEnd' | 'remove') => ({
    label: t(`payTimeline.${subject}.${action}`),
    detail: t(`payTimeline.${subject}.${action}Hint`),
    onPress: () => onStop({ type: action === 'remove' ? action : 'end', rate }),
  });
  const rows = [
    <PanelRow
      key="change"
      icon="trendUp"
      label={t('payTimeline.changeFrom')}
      detail={t('payTimeline.changeFromHint')}
      onPress={() => edit({ change: rate?.ids[0] ?? timeline.id })}
    />,
    (!rate || end === 'moveEnd') && <PanelRow key="end" icon="calendar" {...rowOf(end)} />,
    corrected && (
      <PanelRow
        key="correct"
        icon="edit"
        disabled={locked}
        label={t('payTimeline.correct')}
        detail={t('payTimeline.correctHint')}
        onPress={() => edit({ correct: corrected.ids[0] })}
      />
    ),
    <PanelRow key="remove" danger icon="delete" disabled={locked} {...rowOf('remove')} />,
  ];
  return (
    <>
      {rate ? <Stack gap="none">{rows}</Stack> : <Panel>{rows}</Panel>}
      {locked && <Banner tone="neutral" icon="lock" message={t('payTimeline.locked')} />}
    </>
  );
}

function RulePage(props: RuleProps): ReactNode {
  const { terms, timeline } = props;
  const { t } = useTranslation();
  const nav = useNav();
  const { today } = useFacility();
  const canEdit = useViewer().role === 'operator';
  const sentenceOf = useSentence(terms);
  const [opened, setOpened] = useState<Rate>();
  const [stop, setStop] = useState<Stop>();
  const kind = standingOf(timeline, terms, today)?.shown.rate.terms.kind ?? 'base';
  const opensRates = canEdit && timeline.rates.length > 1;
  const closeRate = (): void => setOpened(undefined);

  function startStop(wanted: Stop): void {
    closeRate();
    setStop(wanted);
  }

  const chapters = (
    <Section title={t('payTimeline.title')}>
      <Chapters terms={terms} timeline={timeline} onRate={opensRates ? setOpened : undefined} />
      {opensRates && (
        <Text variant="small" color="muted">
          {t('payTimeline.openHint')}
        </Text>
      )}
    </Section>
  );
  return (
    <Page
      wide={canEdit}
      title={t(`staff.kinds.${kind}.name`)}
      subtitle={terms.name}
      help={t('payTimeline.help')}
    >
      {canEdit ? (
        <Columns
          left={chapters}
          right={
            <Section title={t('payTimeline.actions')}>
              <Actions {...props} onStop={startStop} />
            </Section>
          }
        />
      ) : (
        chapters
      )}
      {opened && (
        <Dialog title={t('payTimeline.rate')} onClose={closeRate}>
          <Text variant="subheading">{sentenceOf(opened)}</Text>
          <Actions {...props} rate={opened} onLeave={closeRate} onStop={startStop} />
        </Dialog>
      )}
      {stop && (
        <StopDialog
          {...stop}
          terms={terms}
          timeline={timeline}
          onClose={() => setStop(undefined)}
          onSaved={(saved) => {
            setStop(undefined);
            if (!saved.timelines.some(({ id }) => id === timeline.id)) nav.back();
          }}
        />
      )}
    </Page>
  );
}

export function PayTimelineScreen({ instructorId, ruleId, month }: ScreenProps<'PayTimeline'>): ReactNode {
  const { t } = useTranslation();
  const title = t('payTimeline.title');
  return (
    <WhenLoaded query={usePayTerms(instructorId)} title={title}>
      {(terms) => {
        const timeline = terms.timelines.find(({ id }) => id === ruleId);
        return timeline ? (
          <RulePage terms={terms} timeline={timeline} month={month} />
        ) : (
          <Page title={title}>
            <Empty icon="history" title={t('staff.pay.gone')} />
          </Page>
        );
      }}
    </WhenLoaded>
  );
}
