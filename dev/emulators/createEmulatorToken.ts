/** The Auth emulator accepts unsigned JSON as the argument of `signInWithCustomToken`. */
export function createEmulatorToken(userId: string): string {
  return JSON.stringify({ uid: userId });
}
