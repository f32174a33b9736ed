// Hermes lacks these constructors, so code that depends on one must fail in tests too.
for (const constructorName of ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat']) {
  delete Intl[constructorName];
}
