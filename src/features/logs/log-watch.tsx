import { useEffect, useState, type ReactNode } from 'react';
import { useConnection } from '@/connection/connection';
import { useRouterQuery } from '@/connection/use-router-query';
import { Watcher } from '@/hotspot/logs/watcher';
import { watches } from '@/storage/tables/watches';
import { useRecord, useSettings, useStorage } from '@/ui/hooks/stored';
import { showAlert } from './show-alert';

/** The first look reads the whole log, which must not hold up the screen that opens with the router. */
const HEAD_START_MS = 1000;

/** Raises the open router's alerts, whichever screen is in view. It draws nothing. */
export function LogWatch(): ReactNode {
  const enabled = useRecord(watches, { routerId: useConnection().router.id })?.enabled;
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return enabled && started ? <Watching /> : null;
}

function Watching(): ReactNode {
  const storage = useStorage();
  const { router } = useConnection();
  const { alertTopics, dashboardPollSec } = useSettings();
  const [watcher] = useState(
    () => new Watcher(storage, router, (alert) => void showAlert(router.name, alert)),
  );
  useRouterQuery({
    key: ['watch'],
    read: (run) => watcher.poll(run, alertTopics).then(() => null),
    pollSeconds: dashboardPollSec,
    outOfView: true,
  });
  return null;
}
