const nativeOnlyLibraries = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-calendar-events',
  'react-native-fs',
  'react-native-html-to-pdf',
  'react-native-iap',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-share',
  '**/services/device/**',
];

const testFiles = ['*.test.ts', '*.test.tsx'];

/** Builds an override that forbids `files` to import `directories` and `libraries`. */
function restrictImports(files, directories, libraries = nativeOnlyLibraries) {
  const patterns = ['dev', 'test', ...directories].map(name => `**/${name}/**`);
  return {
    files,
    excludedFiles: testFiles,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          // Metro does not tree-shake, so the date-fns barrel would be bundled whole.
          paths: ['date-fns', 'date-fns/locale'],
          patterns: [...patterns, ...libraries],
        },
      ],
    },
  };
}

const userInterfaceLayers = ['screens', 'navigation', 'components', 'hooks'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'output'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['*.mjs'], parserOptions: { sourceType: 'module' } },
    restrictImports(['App.tsx', 'src/**'], []),
    restrictImports(['src/components/**', 'src/hooks/**'], ['screens']),
    restrictImports(['src/store/**', 'src/i18n/**'], userInterfaceLayers),
    restrictImports(['src/services/**'], [...userInterfaceLayers, 'store']),
    restrictImports(
      ['src/services/device/**'],
      [...userInterfaceLayers, 'store'],
      [],
    ),
    restrictImports(
      ['src/domain/**'],
      [...userInterfaceLayers, 'store', 'services', 'i18n'],
      [...nativeOnlyLibraries, 'react', 'react-*', '@react-*/*'],
    ),
    {
      files: ['src/**'],
      excludedFiles: [...testFiles, 'src/services/device/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
            message: 'Read the time from the Clock service.',
          },
        ],
      },
    },
  ],
};
