export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs each piece of work after the one before it has ended, however that ended. */
export function oneAtATime(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(() => undefined);
    return turn;
  };
}
