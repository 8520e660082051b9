import type { Voice } from './audioScript';

const OPEN_JTALK_DICTIONARY = '/var/lib/mecab/dic/open-jtalk/naist-jdic';
const ESPEAK_WORDS_PER_MINUTE = 150;

export interface SpeechRequest {
  voice: Voice;
  rate: number;
  textPath: string;
  wavePath: string;
  japaneseVoicePath: string | undefined;
}

/** The program and arguments that speak the text in `textPath` into `wavePath`. */
export function buildSpeechCommand(request: SpeechRequest): [program: string, args: string[]] {
  const { voice, rate, textPath, wavePath, japaneseVoicePath } = request;
  switch (voice) {
    case 'en-female': {
      const voiceSetup = `(begin (voice_cmu_us_slt_arctic_hts)
        (set! hts_engine_params (cons '("-r" ${rate}) hts_engine_params)))`;
      return ['text2wave', ['-eval', voiceSetup, '-o', wavePath, textPath]];
    }
    case 'en-male': {
      const stretch = `duration_stretch=${1 / rate}`;
      return ['flite', ['-voice', 'rms', '--setf', stretch, '-f', textPath, '-o', wavePath]];
    }
    case 'ja': {
      if (!japaneseVoicePath) {
        throw new Error('voice=ja requires --japanese-voice <path to an .htsvoice file>');
      }
      const voiceArgs = ['-x', OPEN_JTALK_DICTIONARY, '-m', japaneseVoicePath];
      return ['open_jtalk', [...voiceArgs, '-r', `${rate}`, '-ow', wavePath, textPath]];
    }
    case 'ko': {
      const speed = `${Math.round(ESPEAK_WORDS_PER_MINUTE * rate)}`;
      return ['espeak-ng', ['-v', 'ko', '-s', speed, '-f', textPath, '-w', wavePath]];
    }
  }
}
