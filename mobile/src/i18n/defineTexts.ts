/** Pairs the texts of one subject. The compiler rejects a key that only one locale has. */
export function defineTexts<Texts>(english: Texts, portuguese: NoInfer<Texts>) {
  return { en: english, 'pt-BR': portuguese };
}
