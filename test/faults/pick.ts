export const pick = (items, choice) => items[choice % items.length];
