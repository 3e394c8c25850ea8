import '@formatjs/intl-pluralrules/locale-data/tr.js';
export {};
