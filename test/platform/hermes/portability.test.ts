// session.test.ts runs the main paths on Hermes. This reads every shipped file, for the paths that it does not take.
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { transformSync } from 'esbuild';
import { listFiles, readText } from '../support/files';
import { runOnHermes } from './runOnHermes';

/** Standard members that tsconfig.json's `lib` admits and that React Native's Hermes lacks. */
const MISSING_MEMBERS = ['toSorted', 'DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'];

/** React Native builds Hermes with `Intl`, and npm's Hermes has none. */
const TABLET_ONLY_GLOBALS = ['Intl'];

const sources = [...listFiles('src', /\.tsx?$/), ...listFiles('native', /\.ts$/)]
    .filter((file) => !/\.(test|d)\.tsx?$/.test(file))
    .map((file) => ({ file, code: transformSync(readText(file), { loader: path.extname(file).slice(1), jsx: 'automatic' }).code }));

function listFreeVariables(code) {
    let names;
    traverse(parseSync(code, { configFile: false }), {
        Program(program) {
            names = Object.keys(program.scope.globals);
            program.stop();
        },
    });
    return names;
}

test('shipped code uses only globals that a tablet has', async () => {
    const available = JSON.parse(await runOnHermes(path.join(__dirname, 'listGlobals.hermes.ts'))).concat(TABLET_ONLY_GLOBALS);

    const unavailable = sources.flatMap(({ file, code }) => (
        listFreeVariables(code).filter((name) => !available.includes(name)).map((name) => `${name} in ${file}`)
    ));

    expect(unavailable).toEqual([]);
});

test.each(MISSING_MEMBERS)('shipped code does not call %s', (member) => {
    expect(sources.filter(({ code }) => code.includes(`.${member}(`)).map(({ file }) => file)).toEqual([]);
});
