module.exports = {
    arrowParens: 'avoid',
    semi: false,
    singleQuote: true,
    tabWidth: 4,
    trailingComma: 'all',
    printWidth: 100,
}
