import { audioScriptSchema, type AudioScript } from './audioScript';
import { isObject, parseSource, type KeyPath } from './parseSource';

export interface AudioScriptMatch {
  path: KeyPath;
  script: AudioScript;
}

/** Parses the value of each `audio` key at any depth of `source`. */
export function findAudioScripts(source: unknown, parentPath: KeyPath = []): AudioScriptMatch[] {
  if (!isObject(source)) return [];
  return Object.entries(source).flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return key === 'audio'
      ? [{ path, script: parseSource(audioScriptSchema, child, path) }]
      : findAudioScripts(child, path);
  });
}
