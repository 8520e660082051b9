import { findBundleViolations } from './bundleRules';

const bundle = { modulePaths: ['index.ts', 'src/i18n/index.ts'], bytecodeBytes: 11_000_000 };

function findViolationsWithModule(modulePath) {
  return findBundleViolations({ ...bundle, modulePaths: [...bundle.modulePaths, modulePath] });
}

test('accepts shipped code at the size limit', () => {
  expect(findBundleViolations(bundle)).toEqual([]);
});

test.each(['dev/testAccounts.ts', 'test/setup/phone.ts', 'content/a.mp3', 'src/a.test.tsx'])(
  'rejects %s',
  (modulePath) => {
    expect(findViolationsWithModule(modulePath)).toEqual([`Forbidden module: ${modulePath}`]);
  },
);

test("accepts a library's own dev directory", () => {
  expect(findViolationsWithModule('node_modules/expo/src/dev/index.ts')).toEqual([]);
});

test('rejects bytecode over the size limit', () => {
  expect(findBundleViolations({ ...bundle, bytecodeBytes: 11_000_001 })).toEqual([
    'Bytecode too large: bytes=11000001 maxBytes=11000000',
  ]);
});

test('rejects module paths that are not relative to the repository root', () => {
  expect(findBundleViolations({ ...bundle, modulePaths: ['/repository/index.ts'] })).toEqual([
    'Source map lacks the entry module: index.ts',
  ]);
});
