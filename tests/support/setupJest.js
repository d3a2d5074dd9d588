import { format } from 'node:util';

jest.mock('expo-localization', () => require('./fakeLocalization'));

let loggedProblems;

beforeEach(() => {
  loggedProblems = [];
  const recordProblem = (...values) => loggedProblems.push(format(...values));
  jest.spyOn(console, 'warn').mockImplementation(recordProblem);
  jest.spyOn(console, 'error').mockImplementation(recordProblem);
  jest
    .spyOn(console, 'info')
    .mockReset()
    .mockImplementation(() => {});
});

// No flow may log a warning or an error.
afterEach(() => {
  expect(loggedProblems).toEqual([]);
});
