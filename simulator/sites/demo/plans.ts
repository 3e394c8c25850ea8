import type { Plan } from '../foreign-plans';

const GB = 1_073_741_824;
export const HOUR: Plan = {
  name: '1-Hour',
  mode: 'ntfc',
  price: 2000,
  validity: '3h',
  timeLimit: '1h',
  rateLimit: '1M/3M',
};
export const ONE_DAY: Plan = {
  name: '1-Day',
  mode: 'ntfc',
  price: 5000,
  validity: '1d',
  dataLimit: 3 * GB,
  rateLimit: '2M/5M',
};
export const WEEK: Plan = {
  name: '1-Week',
  mode: 'ntfc',
  price: 25_000,
  validity: '7d',
  dataLimit: 15 * GB,
  rateLimit: '2M/8M',
  lock: true,
};
export const MONTH: Plan = {
  name: 'Family-Month',
  mode: 'ntfc',
  price: 90_000,
  validity: '30d',
  rateLimit: '5M/15M',
  devices: 3,
};
