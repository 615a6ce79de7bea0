import type { ReactNode } from 'react';
import { DialogFrame, type DialogProps } from './DialogFrame';
import { PromptHost } from './PromptHost';

/** Open for as long as it is rendered: `{open && <Dialog … />}`. */
export function Dialog(props: DialogProps): ReactNode {
  return <DialogFrame {...props} above={<PromptHost />} />;
}
