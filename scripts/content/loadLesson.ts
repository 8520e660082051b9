import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { AudioScript } from './audioScript';
import { getAudioPath, readYamlFile } from './contentFiles';
import { findAudioScripts } from './findAudioScripts';
import { findTestIssues } from './findTestIssues';
import { parseLesson, type ParsedLesson } from './parseLesson';
import { throwIfIssues } from './parseSource';

interface AudioClip {
  /** `script.file` equals the `audioKey` that refers to this clip. */
  script: AudioScript;
  filePath: string;
}

export type LoadedLesson = ParsedLesson & {
  /** Unique within the course, and unchanged by reordering. */
  fileName: string;
  audioClips: AudioClip[];
};

/** Throws a ContentError when the lesson is invalid or one of its clips is missing. */
export function loadLesson(courseDirectory: string, fileName: string): LoadedLesson {
  const source = readYamlFile(join(courseDirectory, fileName));
  const clips = findAudioScripts(source).map((match) => ({
    ...match,
    filePath: getAudioPath(courseDirectory, match.script.file),
  }));
  const lesson = parseLesson(source);
  const missingAudioIssues = clips
    .filter(({ filePath }) => !existsSync(filePath))
    .map(({ path, script }) => ({ path, message: `Missing audio file: file=${script.file}` }));
  const testIssues = lesson.kind === 'test' ? findTestIssues(lesson.content) : [];
  throwIfIssues([...missingAudioIssues, ...testIssues]);
  const audioClips = clips.map(({ script, filePath }) => ({ script, filePath }));
  return { ...lesson, fileName, audioClips };
}
