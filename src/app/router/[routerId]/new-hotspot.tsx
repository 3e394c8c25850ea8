export { LateNewHotspotScreen as default } from '@/features/new-hotspot/late-new-hotspot-screen';
