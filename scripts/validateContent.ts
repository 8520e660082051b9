import { CONTENT_DIRECTORY } from './content/contentFiles';
import { checkContent } from './content/loadContent';
import { summarizeContent } from './content/summarizeContent';

const { courses, errors } = checkContent(CONTENT_DIRECTORY, process.argv.slice(2));

for (const error of errors) {
  console.error(error);
}
console.log(JSON.stringify(summarizeContent(courses)));
process.exitCode = errors.length > 0 ? 1 : 0;
