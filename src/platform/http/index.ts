import { fetch } from 'expo/fetch';
import type { SystemFetch } from './types';

// React Native's own fetch follows redirects whatever it is told; Expo's does not.
export const systemFetch = fetch as SystemFetch;
