import '@formatjs/intl-pluralrules/locale-data/es.js';
export {};
