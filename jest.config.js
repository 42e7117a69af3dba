// Libraries that ship only ES modules or untranspiled sources, so Babel must transform them.
const TRANSFORMED_PACKAGES = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@callstack',
    '@dr.pogodin',
    '@op-engineering',
    '@reduxjs',
    '@sayem314',
    '@shopify',
    'color[^/]*',
    'd3-[^/]+',
    'fast-check',
    'immer',
    'internmap',
    'nanoid',
    'pure-rand',
    'react-error-boundary',
    'react-redux',
    'standard-navigation',
    'uuid',
]

const PHONE_ADAPTER_TESTS = '<rootDir>/test/services/device/phone/'

const sharedConfig = {
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
}

module.exports = {
    testTimeout: 30_000,
    projects: [
        {
            ...sharedConfig,
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/test/**/*.test.ts'],
            testPathIgnorePatterns: [PHONE_ADAPTER_TESTS],
        },
        {
            ...sharedConfig,
            displayName: 'react-native',
            preset: '@react-native/jest-preset',
            resolver: 'react-native-reanimated/jest/resolver',
            setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
            setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.ts'],
            testMatch: ['<rootDir>/test/**/*.test.tsx', `${PHONE_ADAPTER_TESTS}**/*.test.ts`],
        },
    ],
}
