import { createRouter, OTHER_QUIRKS } from '../../simulator/core';
import { verbsOf } from '../../simulator/core/commands';
import type { Use } from './lists';

/**
 * All that the simulator accepts as this version. It refuses any other name, so whatever the app sends
 * in a test is among these, however the source puts it together.
 */
export function simulatorUses(version: string): Use[] {
  const routers = [{}, OTHER_QUIRKS].map((quirks) => createRouter({ version, quirks, site: 'empty' }));
  return routers.flatMap(({ machine }) =>
    [...machine.menus].flatMap(([path, menu]) => {
      const use = (verbs: readonly string[], args: readonly string[] = []): Use => ({
        where: 'the simulator',
        menus: [path],
        verbs: [...verbs],
        args: args.filter((name) => name !== '.id'),
      });
      const edits = verbsOf(menu).filter((verb) => verb === 'add' || verb === 'set');
      return [
        use([]),
        ...verbsOf(menu).map((verb) => use([verb])),
        ...(edits.length > 0 ? [use(edits, Object.keys(menu.fields ?? {}))] : []),
        ...Object.entries(menu.commands ?? {}).map(([verb, { parameters }]) => use([verb], parameters)),
      ];
    }),
  );
}
