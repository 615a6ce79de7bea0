import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dashboard } from '../../api/facility';
import { useInstructors } from '../../api/staff';
import { Panel, PanelRow, Pill, Progress, Section } from '../../components';
import { useNav } from '../../navigation';

type Steps = Dashboard['checklist'];

/** Each step's icon, where it is done, and where what it made is kept. */
const STEPS = {
  facility: { icon: 'facility', toDo: 'FacilitySetup', toSee: 'FacilitySetup' },
  classType: { icon: 'class', toDo: 'ClassTypeForm', toSee: 'Catalog' },
  ticket: { icon: 'ticket', toDo: 'PassTypeForm', toSee: 'Catalog' },
  instructor: { icon: 'staff', toDo: 'InstructorForm', toSee: 'Staff' },
  session: { icon: 'calendar', toDo: 'SessionForm', toSee: 'Schedule' },
} as const;

export function Checklist({ steps }: { steps: Steps }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const unpaid = useInstructors().data?.items[0];
  const done = steps.filter((step) => step.done).length;
  const progress = t('dashboard.checklist.progress', { done, total: steps.length });

  function open({ step, done: isDone }: Steps[number]): void {
    if (isDone && step === 'ticket') nav.go('Catalog', { show: 'passes' });
    else if (isDone) nav.go(STEPS[step].toSee);
    else if (step === 'instructor' && unpaid) nav.go('InstructorPay', { instructorId: unpaid.id });
    else nav.go(STEPS[step].toDo);
  }

  return (
    <Section title={t('dashboard.checklist.title')} aside={progress}>
      <Progress label={progress} value={done} max={steps.length} />
      <Panel>
        {steps.map((item) => (
          <PanelRow
            key={item.step}
            icon={STEPS[item.step].icon}
            label={t(`dashboard.checklist.${item.step}.label`)}
            detail={item.done ? undefined : t(`dashboard.checklist.${item.step}.detail`)}
            value={item.done && <Pill tone="success" icon="check" label={t('common.done')} />}
            onPress={() => open(item)}
          />
        ))}
      </Panel>
    </Section>
  );
}
