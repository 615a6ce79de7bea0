import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../api/facility';
import { useInstructors } from '../../api/staff';
import { Panel, PanelRow, Progress, Section } from '../../components';
import { useNav } from '../../navigation';

type Steps = Dashboard['checklist'];

const STEPS = {
  facility: { icon: 'facility', screen: 'FacilitySetup' },
  classType: { icon: 'class', screen: 'ClassTypeForm' },
  ticket: { icon: 'ticket', screen: 'PassTypeForm' },
  instructor: { icon: 'staff', screen: 'InstructorForm' },
  session: { icon: 'calendar', screen: 'SessionForm' },
} as const;

/** Lists only what is left, so that a step which a facility skips takes little room. */
export function Checklist({ steps }: { steps: Steps }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const unpaid = useInstructors().data?.items.find(({ isYou }) => !isYou);
  const left = steps.filter((item) => !item.done).map((item) => item.step);
  const done = steps.length - left.length;
  const progress = t('dashboard.checklist.progress', { done, total: steps.length });

  function open(step: keyof typeof STEPS): void {
    if (step === 'instructor' && unpaid) nav.go('InstructorPay', { instructorId: unpaid.id });
    else nav.go(STEPS[step].screen);
  }

  return (
    <Section title={t('dashboard.checklist.title')} aside={progress}>
      <Progress label={progress} value={done} max={steps.length} />
      <Panel>
        {left.map((step) => (
          <PanelRow
            key={step}
            icon={STEPS[step].icon}
            label={t(`dashboard.checklist.${step}.label`)}
            detail={t(`dashboard.checklist.${step}.detail`)}
            onPress={() => open(step)}
          />
        ))}
        {/* A new studio has nobody to bring in, so this one is not counted. */}
        <PanelRow
          icon="members"
          label={t('moving.importTitle')}
          detail={t('moving.checklistDetail')}
          onPress={() => nav.go('Moving')}
        />
      </Panel>
    </Section>
  );
}
