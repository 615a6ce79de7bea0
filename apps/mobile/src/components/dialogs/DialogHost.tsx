import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Inline } from '../layout';
import { Text } from '../Text';
import { Dialog } from './Dialog';
import { Beneath } from './Layer';
import { usePrompts } from './prompts';
import { useIsAnyDialogOpen } from './stack';
import { Toast } from './Toast';

function OpenQuestion(): ReactNode {
  const { t } = useTranslation();
  const question = usePrompts((prompts) => prompts.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, danger, answer } = question;
  return (
    <Dialog
      title={title}
      onClose={() => answer(false)}
      footer={
        <Inline wrap>
          <Button grow kind="quiet" label={cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
          <Button grow kind={danger ? 'danger' : 'main'} label={confirmLabel} onPress={() => answer(true)} />
        </Inline>
      }
    >
      <Text color="muted">{message}</Text>
    </Dialog>
  );
}

/** Goes around the app's screens, inside `Themed`. Draws `confirm` and `toast`. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const covered = useIsAnyDialogOpen();
  return (
    <>
      <Beneath covered={covered}>{children}</Beneath>
      {!covered && <Toast />}
      <OpenQuestion />
    </>
  );
}
