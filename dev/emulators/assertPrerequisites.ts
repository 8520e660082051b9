import { spawnSync } from 'node:child_process';

const PREREQUISITES = [
  { command: 'java -version', message: 'Java was not found. Install Java 17 or later.' },
  {
    command: 'command -v firebase',
    message: 'The Firebase CLI was not found. Install it: npm install -g firebase-tools@14.27.0',
  },
];

export function assertPrerequisites(): void {
  for (const { command, message } of PREREQUISITES) {
    if (spawnSync(command, { shell: true }).status !== 0) throw new Error(message);
  }
}
