import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { previewImport, type Preview, type ProfileChoices } from '@/hotspot/import/preview';
import { MOST_FILE_BYTES, readUserFile, type Refusal, type UserFile } from '@/hotspot/import/read-user-file';
import { surveyRouter, type ImportSurvey } from '@/hotspot/import/survey';
import { openSalesCopy } from '@/hotspot/sales/copy';
import { addUsers, type AddOutcome } from '@/hotspot/users/add-users';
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

export type Stage =
  | { at: 'start' | 'reading' }
  | { at: 'refused'; refusal: Refusal }
  | { at: 'checking'; fileName: string; file: UserFile }
  | ({ at: 'reviewed' } & Reviewed);

export interface Import {
  stage: Stage;
  work: Work | undefined;
  busy: boolean;
  error: unknown;
  pick: () => void;
  check: (fileName: string, file: UserFile) => void;
  choose: (reviewed: Reviewed, missing: string, profile: string) => void;
  /** After a result, it sends only the users that are still open. */
  send: (reviewed: Reviewed) => void;
}

export const isSettled = (outcome: AddOutcome | undefined): boolean =>
  outcome?.state === 'added' || outcome?.state === 'exists';

export function useImport(): Import {
  const { t } = useTranslation('transfer');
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
    const survey = await surveyRouter(run, await openSalesCopy(storage, router.id), file);
    await review({ fileName, file, survey, choices: new Map() });
  }

  async function pick(): Promise<void> {
    const picked = await pickFile({ maxBytes: MOST_FILE_BYTES });
    if (picked.kind === 'cancelled') return;
    if (picked.kind === 'too-large') return setStage({ at: 'refused', refusal: 'too-large' });
    setStage({ at: 'reading' });
    const file = await readUserFile(picked.bytes);
    if ('refused' in file) setStage({ at: 'refused', refusal: file.refused });
    else await check(picked.name, file);
  }

  async function send(reviewed: Reviewed): Promise<void> {
    const earlier = reviewed.result?.outcomes ?? [];
    const { ready } = reviewed.preview;
    const open = ready.filter((_, index) => !isSettled(earlier[index])).map(({ user }) => user);
    const { outcomes, stoppedBy } = await track(t('importing'), open.length, (options) =>
      addUsers(run, open, options),
    );
    const fresh = outcomes.values();
    const merged = ready.map(
      (_, index) => (isSettled(earlier[index]) ? earlier[index] : fresh.next().value) as AddOutcome,
    );
    setStage({ ...reviewed, at: 'reviewed', result: { outcomes: merged, stoppedBy } });
  }

  return {
    stage,
    work,
    busy: action.busy,
    error: action.error,
    pick: () => action.start(pick),
    check: (fileName, file) => action.start(() => check(fileName, file)),
    choose: (reviewed, missing, profile) =>
      action.start(() => review({ ...reviewed, choices: new Map(reviewed.choices).set(missing, profile) })),
    send: (reviewed) => action.start(() => send(reviewed)),
  };
}
