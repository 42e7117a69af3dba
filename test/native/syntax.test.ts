import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'
import { XMLValidator } from 'fast-xml-parser'
import { listProjectFiles, readProjectFile } from './projectFiles'

function findSyntaxErrors(language: string, source: string): string[] {
    const errorNodes = parse(language, source)
        .root()
        .findAll({ rule: { kind: 'ERROR' } })
    return errorNodes.map(node => node.text())
}

beforeAll(() => registerDynamicLanguage({ kotlin, swift }))

test.each(['kotlin', 'swift'])('the %s parser reports a syntax error', language => {
    expect(findSyntaxErrors(language, 'class Broken { ) = }')).not.toEqual([])
})

test.each(listProjectFiles('android/*.kt'))('%s is valid Kotlin syntax', filePath => {
    expect(findSyntaxErrors('kotlin', readProjectFile(filePath))).toEqual([])
})

test.each(listProjectFiles('ios/*.swift'))('%s is valid Swift syntax', filePath => {
    expect(findSyntaxErrors('swift', readProjectFile(filePath))).toEqual([])
})

test.each(
    listProjectFiles('android/*.xml', '*.plist', '*.xcprivacy', '*.storyboard', '*.xcscheme'),
)('%s is well-formed XML', filePath => {
    expect(XMLValidator.validate(readProjectFile(filePath))).toBe(true)
})
