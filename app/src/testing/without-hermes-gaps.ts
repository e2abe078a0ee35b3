// Node has these and Hermes does not.
for (const name of [
  'Segmenter',
  'DisplayNames',
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'Locale',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Object, 'groupBy');
Reflect.deleteProperty(Map, 'groupBy');

// As the app's entry point does.
require('intl-pluralrules');
