import type { FieldValues } from 'react-hook-form';
import { confirm } from '../../../components';
import type { Question } from '../../../components/dialogs/prompts';
import type { Form } from '../../../forms';

/** The same form, which asks before it sends valid values. */
export const askingFirst = <Values extends FieldValues>(
  form: Form<Values>,
  question: Question,
): Form<Values> => ({
  ...form,
  async submit() {
    if ((await form.trigger(undefined, { shouldFocus: true })) && (await confirm(question)))
      await form.submit();
  },
});
