import { parseArgs } from 'node:util';
import { loadContent } from './content/loadContent';
import { formatPublishReport, publishCourse } from './content/publishCourse';

async function publishContent(): Promise<void> {
  const { values, positionals: subjects } = parseArgs({
    allowPositionals: true,
    options: { 'overwrite-edits': { type: 'boolean' } },
  });
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!projectId) throw new Error('Set GOOGLE_CLOUD_PROJECT to the id of the Firebase project');
  const courses = loadContent(subjects);
  console.log(`Publishing to projectId=${projectId}`);
  for (const course of courses) {
    const report = await publishCourse(course, { overwritesEdits: values['overwrite-edits'] });
    console.log(formatPublishReport(report));
  }
}

publishContent().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
