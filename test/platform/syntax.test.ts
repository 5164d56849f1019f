import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { listFiles, readText } from './support/files';

registerDynamicLanguage({ kotlin, swift });

/** Returns the lines of syntax errors. The parser marks unexpected text as ERROR, and a missing token as an empty leaf. */
function findErrorLines(node) {
    const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
    return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

describe.each([
    ['kotlin', [...listFiles('native/android', /\.kt$/), ...listFiles('android/app/src', /\.kt$/)]],
    ['swift', listFiles('ios/Cupola', /\.swift$/)],
])('%s', (language, files) => {
    test.each(files)('%s parses', (file) => {
        expect(findErrorLines(parse(language, readText(file)).root())).toEqual([]);
    });

    test('the parser notices a missing brace', () => {
        expect(findErrorLines(parse(language, 'class Meter {\n').root())).not.toEqual([]);
    });
});

test.each([
    ...listFiles('android/app/src', /\.xml$/),
    ...listFiles('ios/Cupola', /\.(plist|xcprivacy)$/),
    ...listFiles('ios/Cupola.xcodeproj', /\.xcscheme$/),
])('%s is well-formed XML', (file) => {
    expect(XMLValidator.validate(readText(file))).toBe(true);
});
