interface StringTree {
  [key: string]: string | StringTree;
}

/** The same keys as the English strings, less the singular forms that Korean does not have. */
type KoreanStrings<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : KoreanStrings<English[Key]>;
};

interface Translations<English> {
  en: English;
  ko: NoInfer<KoreanStrings<English>>;
}

/** Declares one area's strings. A key that is missing in either language is a type error. */
export function defineStrings<English extends StringTree>(translations: Translations<English>): Translations<English> {
  return translations;
}
