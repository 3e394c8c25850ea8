/** Pastes advice into a simulator's terminal, a line at a time. Throws at the first line that it refuses. */
export function paste(router, lines) {
  for (const line of lines) {
    if (/^:|[["(]| set /.test(line)) {
      const { error } = router.runScript(line);
      if (error) throw new Error(`${line}: ${error}`);
      continue;
    }
    // The interpreter knows only the verbs that the app's scripts use.
    const words = line.slice(1).split(' ');
    const depth = words.findLastIndex((_, end) =>
      router.machine.menus.has(`/${words.slice(0, end).join('/')}`),
    );
    const args = words
      .slice(depth + 1)
      .map((word) => (word.includes('=') ? word.split('=') : ['numbers', word]));
    router.execute({
      menu: `/${words.slice(0, depth).join('/')}`,
      verb: words[depth],
      args: Object.fromEntries(args),
    });
  }
}
