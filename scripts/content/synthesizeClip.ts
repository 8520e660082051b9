import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { AudioScript } from './audioScript';
import { buildSpeechCommand } from './speechCommand';

const DEFAULT_PAUSE_SECONDS = 0.6;
const SAMPLE_RATE_HZ = 22_050;
const PEAK_LEVEL_DB = -3;
const BITRATE_KBPS = 32;

/** Speaks each line of `script`, and writes the lines to `outputPath` as one mono MP3. */
export function synthesizeClip(
  script: AudioScript,
  outputPath: string,
  japaneseVoicePath: string | undefined,
): void {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'garaa-audio-'));
  const textPath = join(temporaryDirectory, 'line.txt');
  const wavePath = join(temporaryDirectory, 'line.wav');
  const clipPath = join(temporaryDirectory, 'clip.wav');
  const encodedPath = join(temporaryDirectory, 'clip.mp3');
  const rate = script.rate ?? 1;
  try {
    const linePaths = script.lines.map((line, index) => {
      // Festival exits with status 0 on failure; the previous line's audio must not be reused.
      rmSync(wavePath, { force: true });
      // The English engines read ASCII only.
      writeFileSync(textPath, (line.pronunciation ?? line.text).replaceAll('’', "'"));
      execFileSync(
        ...buildSpeechCommand({ voice: line.voice, rate, textPath, wavePath, japaneseVoicePath }),
      );
      const linePath = join(temporaryDirectory, `line-${index}.wav`);
      const pauseSeconds = line.pauseSeconds ?? DEFAULT_PAUSE_SECONDS;
      const effects = `norm ${PEAK_LEVEL_DB} rate ${SAMPLE_RATE_HZ} pad 0 ${pauseSeconds}`;
      execFileSync('sox', [wavePath, linePath, ...effects.split(' ')]);
      return linePath;
    });
    execFileSync('sox', [...linePaths, clipPath]);
    execFileSync('lame', ['--quiet', '-m', 'm', '-b', `${BITRATE_KBPS}`, clipPath, encodedPath]);
    // Copying last keeps an interrupted run from leaving a partial clip that later runs would skip.
    cpSync(encodedPath, outputPath);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
