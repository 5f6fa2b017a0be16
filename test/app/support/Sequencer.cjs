const { default: TestSequencer } = require('@jest/test-sequencer');

// Two workers that open the app at once both compile all of it. So one compiles it, by opening
// every screen, while the other runs the tests that need less.
function turnOf({ path }) {
  if (/everyScreen/.test(path)) return 0;
  if (/screens|phoneApp|entry\.test/.test(path)) return 3;
  return /sync|contract/.test(path) ? 1 : 2;
}

module.exports = class Sequencer extends TestSequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => turnOf(a) - turnOf(b));
  }
};
