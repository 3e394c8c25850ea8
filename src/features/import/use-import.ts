import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { previewImport, type Preview, type ProfileChoices } from '@/hotspot/import/preview';
import { MOST_FILE_BYTES } from '@/hotspot/import/read-table';
import { readUserFile, type ReadOptions, type Refusal, type UserFile } from '@/hotspot/import/read-user-file';
import { isSettled, sendImport } from '@/hotspot/import/send';
import { surveyRouter, type ImportSurvey } from '@/hotspot/import/survey';
import type { AddOutcome } from '@/hotspot/users/add-users';
import type { BulkResult } from '@/hotspot/users/outcome';
import { pickFile } from '@/platform/pick-file';
import { useStorage } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { useTrackedWork, type Work } from '@/ui/overlays/progress-sheet';

export interface Reviewed {
  fileName: string;
  file: UserFile;
  survey: ImportSurvey;
  choices: ProfileChoices;
  preview: Preview;
  /** Its outcomes follow `preview.ready`. */
  result?: BulkResult<AddOutcome>;
}

interface PickedBytes {
  name: string;
  bytes: Uint8Array;
}

export type Stage =
  | { at: 'start' | 'reading' }
  | { at: 'refused'; refusal: Refusal; picked?: PickedBytes }
  | { at: 'checking'; fileName: string; file: UserFile }
  | ({ at: 'reviewed' } & Reviewed);

export interface Import {
  stage: Stage;
  work: Work | undefined;
  busy: boolean;
  error: unknown;
  pick: () => void;
  read: (picked: PickedBytes, uptimeIs: ReadOptions['uptimeIs']) => void;
  check: (fileName: string, file: UserFile) => void;
  choose: (reviewed: Reviewed, missing: string, profile: string) => void;
  /** After a result, it sends only the users that are still open. */
  send: (reviewed: Reviewed) => void;
}

export function useImport(): Import {
  const { t } = useTranslation(['transfer', 'common']);
  const { run, router } = useConnection();
  const storage = useStorage();
  const [work, track] = useTrackedWork();
  const [stage, setStage] = useState<Stage>({ at: 'start' });
  const action = useAction((step: () => Promise<void>) => step());

  async function review(reviewed: Omit<Reviewed, 'preview'>): Promise<void> {
    const preview = await previewImport(reviewed.file, reviewed.survey, reviewed.choices);
    setStage({ ...reviewed, at: 'reviewed', preview });
  }

  async function check(fileName: string, file: UserFile): Promise<void> {
    setStage({ at: 'checking', fileName, file });
    const survey = await surveyRouter({ run, storage, routerId: router.id }, file);
    await review({ fileName, file, survey, choices: new Map() });
  }

  async function read(picked: PickedBytes, uptimeIs?: ReadOptions['uptimeIs']): Promise<void> {
    setStage({ at: 'reading' });
    const unitWords = t('common:unitWords', { returnObjects: true });
    const file = await readUserFile(picked.bytes, { unitWords, uptimeIs });
    if ('refused' in file) setStage({ at: 'refused', refusal: file.refused, picked });
    else await check(picked.name, file);
  }

  async function pick(): Promise<void> {
    const picked = await pickFile({ maxBytes: MOST_FILE_BYTES });
    if (picked.kind === 'cancelled') return;
    if (picked.kind === 'too-large') return setStage({ at: 'refused', refusal: 'too-large' });
    await read(picked);
  }

  async function send(reviewed: Reviewed): Promise<void> {
    const wanted = reviewed.preview.ready.map(({ user }) => user);
    const earlier = reviewed.result?.outcomes;
    const open = wanted.filter((_, index) => !isSettled(earlier?.[index]));
    const result = await track(t('importing'), open.length, (options) =>
      sendImport(run, wanted, earlier, options),
    );
    setStage({ ...reviewed, at: 'reviewed', result });
  }

  return {
    stage,
    work,
    busy: action.busy,
    error: action.error,
    pick: () => action.start(pick),
    read: (picked, uptimeIs) => action.start(() => read(picked, uptimeIs)),
    check: (fileName, file) => action.start(() => check(fileName, file)),
    choose: (reviewed, missing, profile) =>
      action.start(() => review({ ...reviewed, choices: new Map(reviewed.choices).set(missing, profile) })),
    send: (reviewed) => action.start(() => send(reviewed)),
  };
}
