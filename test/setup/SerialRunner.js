const { default: TestRunner } = require('jest-runner');

/** Runs test files one at a time, because they share the emulators' data. */
module.exports = class SerialRunner extends TestRunner {
  isSerial = true;
};
