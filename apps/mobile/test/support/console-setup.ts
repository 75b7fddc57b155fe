import { format } from 'node:util';

// A console error or warning fails its test. A test that expects one replaces the method with `jest.spyOn`.

const messages = [];

for (const methodName of ['error', 'warn']) {
  console[methodName] = (...values) => messages.push(format(...values));
}

afterEach(() => {
  expect(messages.splice(0)).toEqual([]);
});
