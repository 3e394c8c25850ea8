import '@formatjs/intl-pluralrules/locale-data/pt.js';
export {};
