/** Builds each result once. Inputs count as the same when their JSON is. */
export function remembered<Input, Result>(build: (input: Input) => Result): (input: Input) => Result {
  const built = new Map<string, Result>();
  return (input) => {
    const key = JSON.stringify(input);
    const result = built.get(key) ?? build(input);
    built.set(key, result);
    return result;
  };
}
