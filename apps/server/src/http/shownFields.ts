// Fields that a handler answers as they are stored, and that are put in the reader's words on the way out.
// So the answer that is kept for a repeat is in no language.
import { formatContact } from '@facility/domain/contact';
import type { Words } from '@facility/domain/words/index';
import { z } from 'zod';

export interface Reader {
  words: Words;
  /** The country whose phone numbers are shown without their code. */
  home?: string;
}

type Show<Value> = (stored: Value, reader: Reader) => Value;

const shownFields = z.registry<{ show: Show<string> }>();

export const shownBy = (show: Show<string>): z.ZodString => z.string().register(shownFields, { show });

/** A record's name is empty once its person has deleted their account. */
export const shownName = shownBy((name, { words }) => name || words.people.deletedAccount);

export const shownContact = shownBy((contact, { home }) => formatContact(contact, home));

function showObject(shape: z.ZodRawShape): Show<unknown> | undefined {
  const parts = Object.entries(shape).flatMap(([name, field]) => {
    const show = showerOf(field);
    return show ? { name, show } : [];
  });
  if (parts.length === 0) return undefined;
  return (stored, reader) => {
    const shown = { ...(stored as Record<string, unknown>) };
    for (const { name, show } of parts) shown[name] = show(shown[name], reader);
    return shown;
  };
}

/** Looks through objects, arrays and optional values. Undefined for a schema with no such field, which then costs nothing. */
export function showerOf(schema: z.core.$ZodType): Show<unknown> | undefined {
  if (schema instanceof z.ZodObject) return showObject(schema.shape);
  if (schema instanceof z.ZodArray) {
    const show = showerOf(schema.element);
    return show && ((items, reader) => (items as unknown[]).map((item) => show(item, reader)));
  }
  if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional) {
    const show = showerOf(schema.unwrap());
    return show && ((stored, reader) => (stored == null ? stored : show(stored, reader)));
  }
  return shownFields.get(schema)?.show as Show<unknown> | undefined;
}
