import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useConnection } from '@/connection/connection';

/** A router's screens start afresh here whenever its address or login changes. */
export function RouterStart(): ReactNode {
  return <Redirect href={`/router/${useConnection().router.id}/dashboard`} />;
}
