// Joins the per-area fragments into firestore.rules and firestore.indexes.json.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const directory = new URL('./', import.meta.url);
const readFragments = (suffix) =>
  readdirSync(directory)
    .filter((name) => name.endsWith(suffix))
    .sort()
    .map((name) => readFileSync(new URL(name, directory), 'utf8').trim());

function writeChangedFile(url, text) {
  if (!existsSync(url) || readFileSync(url, 'utf8') !== text) writeFileSync(url, text);
}

const body = readFragments('.rules')
  .join('\n\n')
  .replace(/^(?=.)/gm, '    ');
writeChangedFile(
  new URL('../firestore.rules', directory),
  `rules_version = '2';\n\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${body}\n  }\n}\n`,
);
const fragments = readFragments('.indexes.json').map((text) => JSON.parse(text));
const indexes = fragments.flatMap((fragment) => fragment.indexes ?? []);
const fieldOverrides = fragments.flatMap((fragment) => fragment.fieldOverrides ?? []);
writeChangedFile(
  new URL('../firestore.indexes.json', directory),
  JSON.stringify({ indexes, fieldOverrides }, null, 2),
);
