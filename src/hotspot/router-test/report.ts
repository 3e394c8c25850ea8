import type { Quirks } from '@simulator/core';
import type { TestResult } from './test-router';

/** In English, for whoever maintains the app. Each quirk is spelt as `npm run simulator -- --quirk` takes it. */
export async function writeReport(result: TestResult): Promise<string> {
  const { version, board, protocol, checks, quirks, wordings } = result;
  const { DEFAULT_QUIRKS } = await import('@simulator/core/quirks');
  const names = (Object.keys(DEFAULT_QUIRKS) as (keyof Quirks)[]).sort();
  const told = names.filter((name) => quirks[name] !== undefined);
  const spelt = (isUsual: boolean): string[] =>
    told
      .filter((name) => (quirks[name] === DEFAULT_QUIRKS[name]) === isUsual)
      .map((name) => `${name}=${quirks[name]}`);
  const sections = {
    'Hotspot Monitor router test': [`RouterOS ${version}`, board, protocol === 'api' ? 'Binary API' : 'REST'],
    Checks: checks.map(([check, verdict]) => `${check}: ${verdict}`),
    "Quirks unlike the simulator's default": spelt(false),
    "Quirks like the simulator's default": spelt(true),
    'Quirks that this test could not tell': names.filter((name) => !told.includes(name)),
    'Hotspot log wording': wordings,
  };
  return Object.entries(sections)
    .map(([title, lines]) =>
      [title, ...(lines.length > 0 ? lines : ['none']).map((line) => `  ${line}`)].join('\n'),
    )
    .join('\n\n');
}
