import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { getBundlePath } from './support/builds';

const modulePath = join(getBundlePath('windows'), 'Contents/x86_64-win/CupolaSend.vst3');
const headers = execFileSync('x86_64-w64-mingw32-objdump', ['--private-headers', modulePath], { encoding: 'utf8', maxBuffer: 2 ** 26 });

it('the Windows module exports the plug-in factory', () => {
    expect(headers).toMatch(/\[Ordinal\/Name Pointer] Table\s+\[ +0] GetPluginFactory\n/);
});

it('the Windows module needs only libraries that Windows has', () => {
    const libraries = [...headers.matchAll(/DLL Name: (\S+)/g)].map(([, name]) => name.toLowerCase());
    expect(['advapi32.dll', 'dnsapi.dll', 'kernel32.dll', 'msvcrt.dll', 'ws2_32.dll']).toEqual(expect.arrayContaining(libraries));
    expect(libraries).toContain('dnsapi.dll');
});
