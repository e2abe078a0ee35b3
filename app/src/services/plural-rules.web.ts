// Browsers have `Intl.PluralRules`, and the polyfill's check for it slows the start.
export {};
