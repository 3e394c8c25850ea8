// Loaded late by the logo's shrinking, and its hook cannot be set up inside a test.
import '@test/device/expo-file-system';
import { publishShopPage } from '@/features/login-page/publish-shop-page';
import { saveShop } from '@/hotspot/books/shop';
import { memoryDatabase } from '@/platform/database/memory';
import { Storage } from '@/storage/storage';
import { addDayPlan } from './selling';
import { connect } from './simulators';

export const serverProfile = (router) => router.find('/ip/hotspot/profile', 'hsprof1');

/** A shop with one plan, on a hotspot that takes only CHAP, as a new one does. */
export async function shopWithHotspot(protocol, { shop = {}, ...options } = {}) {
  const site = await connect(protocol, { site: 'empty', ...options });
  const { router, run } = site;
  router.set('/ip/hotspot/profile', 'hsprof1', { 'login-by': 'cookie,http-chap' });
  addDayPlan(router);
  const target = { run, storage: await Storage.open(memoryDatabase()), routerId: 'r1' };
  await saveShop(target, { hotspotName: 'Harbour', currency: 'IDR', ...shop });
  return { ...site, target, publish: () => publishShopPage(target) };
}
