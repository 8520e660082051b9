import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'yaml';

/** Relative to the repository root, which is the working directory of npm scripts. */
export const CONTENT_DIRECTORY = 'content';
export const COURSE_FILE_NAME = 'course.yaml';

export function listSubjects(contentDirectory: string): string[] {
  return readdirSync(contentDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name)
    .sort();
}

export function listLessonFileNames(courseDirectory: string): string[] {
  return readdirSync(courseDirectory)
    .filter((fileName) => fileName.endsWith('.yaml') && fileName !== COURSE_FILE_NAME)
    .sort();
}

export function getAudioPath(courseDirectory: string, fileName: string): string {
  return join(courseDirectory, 'audio', fileName);
}

export function readYamlFile(filePath: string): unknown {
  return parse(readFileSync(filePath, 'utf8'));
}
