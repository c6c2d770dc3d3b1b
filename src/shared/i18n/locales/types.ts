type RussianKey<Key> = Key extends `${infer Base}_other` ? `${Base}_few` | `${Base}_many` : Key;

/** The shape of English resources with Russian plural forms: `_one`, `_few` and `_many`. */
export type RussianTranslation<English> = {
  [Key in keyof English as RussianKey<Key>]: English[Key] extends string
    ? string
    : RussianTranslation<English[Key]>;
};
