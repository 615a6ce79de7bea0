import type { Contact } from '@facility/domain/contact';

export type Outgoing =
  | { kind: 'email'; to: string; id: string; subject: string; text: string; stopUrl: string }
  | { kind: 'phone'; to: string; id: string; text: string };

export interface NotTaken {
  /** The contact does not exist; this one message must wait; or the sender takes nothing just now. */
  fault: 'contact' | 'message' | 'sender';
  /** For the log. It names nobody. */
  reason: string;
}

export interface MessageSender {
  channels: Contact['kind'][];
  /** Where the links in a message lead. */
  publicUrl: string;
  /** `id` is the same each time that a message is tried. */
  send(message: Outgoing): Promise<NotTaken | undefined>;
  /** Fails as sending would while the sender is down, as far as that can be told without sending. */
  probe(kind: Contact['kind']): Promise<NotTaken | undefined>;
}
