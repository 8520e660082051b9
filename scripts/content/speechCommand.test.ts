import { buildSpeechCommand } from './speechCommand';

const REQUEST = {
  rate: 0.8,
  textPath: 'in.txt',
  wavePath: 'out.wav',
  japaneseVoicePath: undefined,
};

describe('buildSpeechCommand', () => {
  it("inverts the rate for flite's duration stretch", () => {
    const [, args] = buildSpeechCommand({ ...REQUEST, voice: 'en-male' });
    expect(args).toContain('duration_stretch=1.25');
  });

  it('converts the rate to words per minute for espeak-ng', () => {
    const [, args] = buildSpeechCommand({ ...REQUEST, voice: 'ko' });
    expect(args.join(' ')).toBe('-v ko -s 120 -f in.txt -w out.wav');
  });

  it('names the option that a Japanese line needs', () => {
    expect(() => buildSpeechCommand({ ...REQUEST, voice: 'ja' })).toThrow('--japanese-voice');
  });
});
