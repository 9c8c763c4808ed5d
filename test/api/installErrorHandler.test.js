import { installErrorHandler } from '../../src/api/installErrorHandler';

const { ErrorUtils } = global;
const originalHandler = ErrorUtils.getGlobalHandler();
const error = new TypeError('failed');

let defaultHandler;
let telemetry;

beforeEach(() => {
  defaultHandler = jest.fn();
  telemetry = { recordCrash: jest.fn() };
  ErrorUtils.setGlobalHandler(defaultHandler);
  installErrorHandler(telemetry);
});

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test('an uncaught error reaches React Native as non-fatal', () => {
  ErrorUtils.reportFatalError(error);

  expect(defaultHandler.mock.calls).toEqual([[error, false]]);
});

test('an uncaught error is recorded', () => {
  ErrorUtils.reportFatalError(error);

  expect(telemetry.recordCrash).toHaveBeenCalledWith(error);
});
