/** The Korean twin of an English area. Korean has one plural form, so it has `_other` and no `_one`. */
export type Korean<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Korean<English[Key]>;
};
