function toPagePath(fieldName: string): number[] {
  const matches = fieldName.matchAll(/\.(?:sections|groups|questions)\.(\d+)/g);
  return Array.from(matches, ([, index]) => Number(index));
}

/**
 * The section, group and question indexes of the page to show after a save: `currentPath` if it
 * has an invalid field or no page has one, else the page of the first invalid field.
 */
export function findErrorPage(invalidFieldNames: string[], currentPath: number[]): number[] {
  const paths = invalidFieldNames.map(toPagePath);
  return paths.find((path) => path.join() === currentPath.join()) ?? paths[0] ?? currentPath;
}
