import { parseAddress } from './parseAddress';

test.each([
    ['192.168.1.20', '192.168.1.20', 17700],
    ['192.168.1.20:9000', '192.168.1.20', 9000],
    ['  192. 168. 1. 20 : 9000\n', '192.168.1.20', 9000],
    ['192.168.1.20 9000', '192.168.1.20', 9000],
    ['192,168,1,20', '192.168.1.20', 17700],
    ['192.168.000.020', '192.168.0.20', 17700],
    ['１９２．１６８。１．２０：９０００', '192.168.1.20', 9000],
    ['\u202a192.168.1.20\u202c', '192.168.1.20', 17700],
    ['http://192.168.1.20:9000/', '192.168.1.20', 9000],
    ['Studio-A.local', 'studio-a.local', 17700],
    ['studio-a.local.:1', 'studio-a.local.', 1],
    ['TCP://MIX_PC:65535', 'mix_pc', 65535],
    ['::1', '::1', 17700],
    ['fd00::1:9000', 'fd00::1:9000', 17700],
    ['[fd00::1]', 'fd00::1', 17700],
    ['[fe80::1%en0]:9000', 'fe80::1%en0', 9000],
    ['[::ffff:192.168.1.20]:9000', '192.168.1.20', 9000],
])('%j is %s port %i', (text, host, port) => {
    expect(parseAddress(text)).toEqual({ address: { host, port } });
});

test.each([
    ['  ', 'empty'],
    [':9000', 'invalidHost'],
    ['Studio A', 'invalidHost'],
    ['Studio 2', 'invalidHost'],
    ['user@studio', 'invalidHost'],
    ['studio..local', 'invalidHost'],
    ['192.168.1', 'invalidIpv4'],
    ['192.168.1.256', 'invalidIpv4'],
    ['192.168.1.20.9000', 'invalidIpv4'],
    ['fd00::1::2', 'invalidIpv6'],
    ['[fd00::1', 'invalidIpv6'],
    ['studio:', 'invalidPort'],
    ['studio:0', 'invalidPort'],
    ['studio:65536', 'invalidPort'],
    ['[::1]:1e3', 'invalidPort'],
])('%j is refused as %s', (text, error) => {
    expect(parseAddress(text)).toEqual({ error });
});
