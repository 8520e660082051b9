const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 11 * BYTES_PER_MEGABYTE;
const ENTRY_MODULE = 'index.ts';
const FORBIDDEN_MODULE_PATTERN = /^(dev|test|content)\/|^(src|domain)\/.*\.test\.tsx?$/;

export interface BundleSummary {
  /** Relative to the repository root, with forward slashes. */
  modulePaths: string[];
  bytecodeBytes: number;
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** One message for each reason why a release bundle must not ship. */
export function findBundleViolations({ modulePaths, bytecodeBytes }: BundleSummary): string[] {
  const violations = modulePaths
    .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `Forbidden module: ${modulePath}`);
  // Paths in an unexpected format would pass the check above unnoticed.
  if (!modulePaths.includes(ENTRY_MODULE)) {
    violations.push(`Source map lacks the entry module: ${ENTRY_MODULE}`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`Bytecode too large: bytes=${bytecodeBytes} maxBytes=${MAX_BYTECODE_BYTES}`);
  }
  return violations;
}
