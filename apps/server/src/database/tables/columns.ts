/** JSON kept as text, so that both databases return the same thing. `T` is what it holds. */
export type Json<T> = string & { readonly holds?: T };

/** SQLite takes no booleans. */
export type Flag = 0 | 1;

export const toJson = <T>(value: T): Json<T> => JSON.stringify(value);
export const fromJson = <T>(text: Json<T>): T => JSON.parse(text) as T;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
