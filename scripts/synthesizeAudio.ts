import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import {
  CONTENT_DIRECTORY,
  getAudioPath,
  listLessonFileNames,
  listSubjects,
  readYamlFile,
} from './content/contentFiles';
import { findAudioScripts } from './content/findAudioScripts';
import { synthesizeClip } from './content/synthesizeClip';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { force: { type: 'boolean' }, 'japanese-voice': { type: 'string' } },
});

function synthesizeLessonAudio(courseDirectory: string, lessonPath: string): void {
  for (const { script } of findAudioScripts(readYamlFile(lessonPath))) {
    const audioPath = getAudioPath(courseDirectory, script.file);
    if (options.force || !existsSync(audioPath)) {
      synthesizeClip(script, audioPath, options['japanese-voice']);
      console.log(`Wrote ${audioPath}`);
    }
  }
}

for (const subject of positionals.length > 0 ? positionals : listSubjects(CONTENT_DIRECTORY)) {
  const courseDirectory = join(CONTENT_DIRECTORY, subject);
  for (const fileName of listLessonFileNames(courseDirectory)) {
    const lessonPath = join(courseDirectory, fileName);
    try {
      synthesizeLessonAudio(courseDirectory, lessonPath);
    } catch (error) {
      console.error(`${lessonPath}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}
