import { QueryClient } from '@tanstack/react-query';
import { UserTable, USERS_KEY } from './user-table';

test('a read that began before a write does not undo it', async () => {
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const table = new UserTable(queries);
  let answer;
  const reading = queries.fetchQuery({
    queryKey: USERS_KEY,
    queryFn: () => table.read(() => new Promise((resolve) => (answer = resolve))),
  });
  table.edit(
    new Map([
      ['*1', undefined],
      ['*3', { id: '*3', name: 'added' }],
    ]),
  );
  answer(['removed', 'kept'].map((name, index) => ({ '.id': `*${index + 1}`, name, disabled: 'false' })));
  expect((await reading).map(({ name }) => name)).toEqual(['added', 'kept']);
});
