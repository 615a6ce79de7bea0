import type { Day } from '@facility/domain/calendar';
import { invalid } from '@facility/domain/refusal';
import type { PayRuleTerms } from '@facility/domain/settlement/payRule';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePayTerms, type PayTerms } from '../../api/payRules';
import { Banner, Panel, toast, WhenLoaded } from '../../components';
import { DateField, FormPage, useForm, type Form } from '../../forms';
import { useNav, type ScreenProps } from '../../navigation';
import { EditPreview } from './editor/EditPreview';
import { showOn } from './editor/refusals';
import { formFieldOf } from './editor/ruleValues';
import { BLANK_STARTER, StarterFields, useStarterRules, type StarterValues } from './editor/starter';
import { useEditing } from './editor/useEditing';
import { useUsualStart } from './stacks';

interface TemplateValues extends StarterValues {
  startsOn: Day;
}

function TemplateForm({ terms, month }: { terms: PayTerms; month?: string }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const editing = useEditing(terms);
  const form: Form<TemplateValues> = useForm<TemplateValues>({
    defaults: { ...BLANK_STARTER, startsOn: useUsualStart(month, terms) },
    onSubmit: ({ startsOn }) => {
      const rules = rulesFrom(startsOn);
      if (rules.length === 0) throw invalid('noRates');
      return editing.save({ type: 'add', rules }).catch(showOn(formFieldOf));
    },
    onSaved: () => {
      toast(t('staff.rule.saved'));
      nav.back();
    },
  });
  const rulesFrom = useStarterRules(form);
  const startsOn = useWatch({ control: form.control, name: 'startsOn' });
  const rules = rulesSoFar();

  function rulesSoFar(): PayRuleTerms[] {
    try {
      return startsOn ? rulesFrom(startsOn) : [];
    } catch {
      return [];
    }
  }

  return (
    <FormPage
      form={form}
      title={t('staff.starter.title')}
      subtitle={terms.name}
      submitLabel={t('staff.starter.submit')}
    >
      {terms.rules.some(({ endsOn }) => !endsOn || endsOn >= startsOn) && (
        <Banner tone="warning" message={t('staff.starter.addsUp', { name: terms.name })} />
      )}
      <StarterFields form={form} forId={terms.instructorId} />
      <DateField form={form} name="startsOn" label={t('staff.rule.startsOn')} />
      {rules.length > 0 && (
        <Panel padded>
          <EditPreview edit={{ type: 'add', rules }} editing={editing} clearRefusal={form.clearErrors} />
        </Panel>
      )}
    </FormPage>
  );
}

export function PayTemplateScreen({ instructorId, month }: ScreenProps<'PayTemplate'>): ReactNode {
  const { t } = useTranslation();
  return (
    <WhenLoaded query={usePayTerms(instructorId)} title={t('staff.starter.title')}>
      {(terms) => <TemplateForm terms={terms} month={month} />}
    </WhenLoaded>
  );
}
