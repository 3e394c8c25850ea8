import i18next from 'i18next';
import { PNG } from 'pngjs';
import { createFormat } from '@/ui/format/format';
import * as ar from '@/ui/translations/ar';
import * as en from '@/ui/translations/en';

const translator = i18next.createInstance();
translator.init({
  resources: { en: { ...en }, ar: { ...ar } },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const english = {
  t: translator.getFixedT('en', 'printing'),
  format: createFormat('en', translator.getFixedT('en')),
};

export const arabic = {
  t: translator.getFixedT('ar', 'printing'),
  format: createFormat('ar-EG', translator.getFixedT('ar')),
};

export const sampleWording = (changes = {}) => ({
  ...english,
  hotspotName: 'Harbour Cafe',
  currency: 'IDR',
  address: 'http://wifi.example',
  ...changes,
});

export const sampleVoucher = (code = 'k7m3p2', changes = {}) => ({
  code,
  password: code,
  plan: 'Day-1',
  validity: 86_400,
  timeLimit: 10_800,
  dataLimit: 1024 ** 3,
  price: 5_000_000,
  ...changes,
});

export const sampleVouchers = (count) =>
  Array.from({ length: count }, (_, index) => sampleVoucher(`vx${(46_656 + index * 331).toString(36)}`));

export const unwatched = () => ({ onProgress() {}, signal: new AbortController().signal });

/** Violet rings on white. */
export function sampleLogo(width = 96, height = 96) {
  const picture = new PNG({ width, height });
  for (let at = 0; at < width * height; at++) {
    const radius = Math.hypot((at % width) - width / 2, Math.floor(at / width) - height / 2) / (height / 2);
    picture.data.set(
      radius < 1 && Math.floor(radius * 5) % 2 === 0 ? [59, 26, 143, 255] : [255, 255, 255, 255],
      at * 4,
    );
  }
  return PNG.sync.write(picture);
}
