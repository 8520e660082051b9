/** The CLI marks its own problems with a symbol, and the output of a function with `>`. */
const PROBLEM_PATTERN = /^(⚠|⬢|Error\b)|^>.*("severity":"(WARNING|ERROR)"|Error\b)|^>?\s+at /;

/** Warnings that every start prints and that need no action. */
const ROUTINE_PATTERN =
  /"node" version|not currently authenticated|Java version|MOTD|remote config|outdated version of firebase-functions|breaking changes when you upgrade|emulators are not running|Application Default Credentials|rules:\d+:\d+ - WARNING|Env variable override|Emulator UI is not starting|Received SIG|has exited upon receiving signal/;

/** Whether a line of the Firebase CLI's output reports a warning or an error worth printing. */
export function isProblemLine(line: string): boolean {
  return PROBLEM_PATTERN.test(line) && !ROUTINE_PATTERN.test(line);
}
