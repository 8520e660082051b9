import { audioScriptSchema, type AudioScript } from './audioScript';

export interface AudioScriptMatch {
  /** The keys that lead from the lesson's root to the script. */
  path: string[];
  script: AudioScript;
}

/** Collects the value of each `audio` key at any depth. Throws a ZodError for an invalid script. */
export function findAudioScripts(value: unknown, parentPath: string[] = []): AudioScriptMatch[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return key === 'audio' && child
      ? [{ path, script: audioScriptSchema.parse(child) }]
      : findAudioScripts(child, path);
  });
}
