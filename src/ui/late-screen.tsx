import { lazy, Suspense, type ComponentType, type ReactNode } from 'react';
import { Loading } from './states';

/** A screen whose code is loaded when it is first opened. Until then its frame shows under the title. */
export function lateScreen(
  load: () => Promise<ComponentType>,
  Frame: ComponentType<{ title: string; children: ReactNode }>,
  title: () => string,
): () => ReactNode {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function LateScreen() {
    const waiting = (
      <Frame title={title()}>
        <Loading />
      </Frame>
    );
    return (
      <Suspense fallback={waiting}>
        <Loaded />
      </Suspense>
    );
  };
}
