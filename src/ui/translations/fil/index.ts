import '@formatjs/intl-pluralrules/locale-data/fil.js';
export {};
