import { practiceTestSchema } from '@garaa/domain/exams/practiceTest';
import { lessonDetailsSchema, lessonKindSchema } from '@garaa/domain/learning/course';
import { grammarContentSchema } from '@garaa/domain/learning/grammar';
import { listeningContentSchema } from '@garaa/domain/learning/listening';
import { readingContentSchema } from '@garaa/domain/learning/reading';
import { vocabularyContentSchema } from '@garaa/domain/learning/vocabulary';
import { z } from 'zod';
import { audioScriptSchema, type AudioScript } from './audioScript';
import { isObject, parseSource } from './parseSource';

const lessonFileSchema = lessonDetailsSchema.extend({
  kind: lessonKindSchema,
  content: z.record(z.string(), z.unknown()),
});

const lessonSchema = z.discriminatedUnion('kind', [
  lessonDetailsSchema.extend({ kind: z.literal('grammar'), content: grammarContentSchema }),
  lessonDetailsSchema.extend({ kind: z.literal('vocabulary'), content: vocabularyContentSchema }),
  lessonDetailsSchema.extend({ kind: z.literal('reading'), content: readingContentSchema }),
  lessonDetailsSchema.extend({
    kind: z.literal('listening'),
    content: listeningContentSchema,
    audioKey: z.string(),
  }),
  lessonDetailsSchema.extend({ kind: z.literal('test'), content: practiceTestSchema }),
]);

/** A lesson in its stored form, except that each `audioKey` is still the clip's file name. */
export type ParsedLesson = z.infer<typeof lessonSchema>;

function formatTranscript({ lines }: AudioScript): string {
  return lines.map(({ speaker, text }) => (speaker ? `${speaker}: ${text}` : text)).join('\n');
}

function replaceTestAudioScripts(source: unknown): unknown {
  if (Array.isArray(source)) return source.map(replaceTestAudioScripts);
  if (!isObject(source)) return source;
  return Object.fromEntries(
    Object.entries(source).flatMap(([key, child]) => {
      if (key !== 'audio') return [[key, replaceTestAudioScripts(child)]];
      const script = audioScriptSchema.parse(child);
      return Object.entries({ audioKey: script.file, transcript: formatTranscript(script) });
    }),
  );
}

/** Parses a lesson file, deriving each transcript and `audioKey` from its audio script. */
export function parseLesson(source: unknown): ParsedLesson {
  const lesson = parseSource(lessonFileSchema, source);
  if (lesson.kind === 'test') {
    return parseSource(lessonSchema, replaceTestAudioScripts(lesson));
  }
  if (lesson.kind === 'listening') {
    const { audio, ...content } = lesson.content;
    const { file, lines } = parseSource(audioScriptSchema, audio, ['content', 'audio']);
    const transcript = lines.map(({ speaker, text, translation }) => ({
      speaker,
      text,
      translation,
    }));
    return parseSource(lessonSchema, {
      ...lesson,
      audioKey: file,
      content: { ...content, transcript },
    });
  }
  return parseSource(lessonSchema, lesson);
}
