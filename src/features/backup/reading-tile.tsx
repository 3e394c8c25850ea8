import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedRouter } from '@/storage/tables/routers';
import { Badge } from '@/ui/controls/badge';
import { Button } from '@/ui/controls/button';
import { Tile } from '@/ui/layout/tile';
import { SnapshotFacts } from './snapshot-facts';
import type { Reading } from './use-readings';
import { PasswordNeeded } from './use-router-visit';
import { VisitProblem } from './visit-problem';

interface Props {
  router: SavedRouter;
  reading: Reading | undefined;
  onRead: (typedPassword?: string) => void;
}

export function ReadingTile({ router, reading: { busy, error, snapshot } = {}, onRead }: Props): ReactNode {
  const { t } = useTranslation('backup');
  const { name } = router;
  const badge = snapshot ? (
    <Badge tone="good" icon="check-bold" label={t('make.wasRead')} />
  ) : (
    <Badge tone="warning" label={t('make.unread')} />
  );
  return (
    <Tile title={name} accessory={badge}>
      {snapshot && <SnapshotFacts snapshot={snapshot} />}
      <VisitProblem router={router} error={error} onRetry={onRead} />
      {!(error instanceof PasswordNeeded) && (
        <Button
          kind={snapshot ? 'quiet' : 'secondary'}
          icon={snapshot ? 'refresh' : 'download'}
          label={t(snapshot ? 'make.readAgain' : 'make.read', { name })}
          busy={busy}
          onPress={onRead}
        />
      )}
    </Tile>
  );
}
