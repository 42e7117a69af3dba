const javascript = require('@eslint/js')
const reactNativeConfig = require('@react-native/eslint-config/flat')
const typescriptPlugin = require('@typescript-eslint/eslint-plugin')
const relativeImportPlugin = require('eslint-plugin-no-relative-import-paths')
const importSortPlugin = require('eslint-plugin-simple-import-sort')

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}']

const DEVELOPMENT_CODE = {
    regex: '^(\\.\\./)+(dev|test|e2e)/',
    message: 'src must not import from dev, test or e2e.',
}
const PHONE_ADAPTERS = {
    regex: '(^|/)device/phone(/|$)|^\\./phone(/|$)',
    message: 'Only index.js imports the phone adapters. Use the injected Services.',
}
const LOCAL_STORAGE = {
    regex: '(^|/)services/local(/|$)',
    message: 'The user interface reaches services/local only through the store.',
}
const IMPURE_CODE = {
    regex: '^@?react|^(@|\\.\\.)/(components|hooks|navigation|screens|services|store|theme)(/|$)',
    message: 'analysis and statistics import only types and pure libraries.',
}

function restrictImports(files, patterns) {
    return {
        files,
        rules: {
            'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }],
        },
    }
}

module.exports = [
    { ignores: ['android/', 'ios/', '**/build/', '.preview/', 'coverage/', 'test-results/'] },
    javascript.configs.recommended,
    // The project has no Flow code, so JavaScript files keep ESLint's own parser.
    ...reactNativeConfig.filter(config => !config.plugins?.['ft-flow']),
    {
        files: TYPESCRIPT_FILES,
        languageOptions: { parser: typescriptPlugin.configs['flat/base'].languageOptions.parser },
        plugins: { '@typescript-eslint': typescriptPlugin },
        rules: {
            ...typescriptPlugin.configs['flat/eslint-recommended'].rules,
            ...typescriptPlugin.configs.recommended.rules,
            '@typescript-eslint/no-unused-vars': [
                'error',
                { argsIgnorePattern: '^_', ignoreRestSiblings: true },
            ],
            '@typescript-eslint/no-empty-object-type': [
                'error',
                { allowInterfaces: 'with-single-extends' },
            ],
            'no-void': ['error', { allowAsStatement: true }],
        },
    },
    {
        files: ['src/**/*.{ts,tsx}', 'modules/*/src/**/*.ts'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
        },
    },
    {
        files: TYPESCRIPT_FILES,
        plugins: { 'simple-import-sort': importSortPlugin, 'import-paths': relativeImportPlugin },
        rules: {
            // One block: side effects, Node modules, packages, the src alias, relative paths.
            'simple-import-sort/imports': [
                'error',
                { groups: [['^\\u0000', '^node:', '^@?\\w', '^@/', '^\\.']] },
            ],
            'import-paths/no-relative-import-paths': [
                'error',
                { allowSameFolder: true, rootDir: 'src', prefix: '@' },
            ],
        },
    },
    restrictImports(['src/**'], [PHONE_ADAPTERS]),
    restrictImports(['src/services/device/phone/**'], []),
    restrictImports(
        ['src/{screens,components,hooks,navigation}/**'],
        [PHONE_ADAPTERS, LOCAL_STORAGE],
    ),
    restrictImports(['src/{analysis,statistics}/**'], [IMPURE_CODE]),
    {
        files: ['test/**'],
        rules: {
            'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
            'jest/no-restricted-matchers': [
                'error',
                { toMatchSnapshot: null, toMatchInlineSnapshot: null },
            ],
        },
    },
]
