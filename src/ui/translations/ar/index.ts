import '@formatjs/intl-pluralrules/locale-data/ar.js';
export {};
