import { format } from 'node:util';

// React reports real faults, such as a repeated key or an update loop, only on the console.
const complaints = [];

beforeEach(() => {
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

afterEach(() => expect(complaints.splice(0)).toEqual([]));
