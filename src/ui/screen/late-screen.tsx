import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from '../feedback/states';

/**
 * A screen whose code is loaded when it is first opened. Until then its frame shows under the title.
 * Suspense would draw it at low priority, and on a slow device each turn of the spinner would start that over.
 */
export function lateScreen(
  load: () => Promise<ComponentType>,
  Frame: ComponentType<{ title: string; children: ReactNode }>,
  title: () => string,
): () => ReactNode {
  let loaded: { Screen: ComponentType } | undefined;
  return function LateScreen() {
    const [outcome, setOutcome] = useState<typeof loaded | { error: unknown }>(loaded);
    useEffect(() => {
      load().then(
        (Screen) => setOutcome((loaded ??= { Screen })),
        (error: unknown) => setOutcome({ error }),
      );
    }, []);
    if (outcome && 'error' in outcome) throw outcome.error;
    if (outcome) return <outcome.Screen />;
    return (
      <Frame title={title()}>
        <Loading />
      </Frame>
    );
  };
}
