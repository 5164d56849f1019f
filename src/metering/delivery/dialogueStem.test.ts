import { createSession } from '../../../test/support/sessions';
import { findDialogueStem } from './dialogueStem';

function findLabel(...stems: Array<{ label: string; group?: string }>) {
    return findDialogueStem(createSession(stems.map((stem) => ({ format: 'mono', ...stem }))).sources)?.label;
}

it.each(['Dialogue', ' dialog ', 'DX', 'DX Stem 7.1.2', '01_DIA_bus', 'Dialogue (5.1)'])('takes "%s" as dialogue', (label) => {
    expect(findLabel({ label: 'Music' }, { label })).toBe(label);
});

it.each(['No dialogue', 'DX reverb', 'Radial', 'MX', ''])('does not take "%s" as dialogue', (label) => {
    expect(findLabel({ label })).toBeUndefined();
});

it('takes the only stem of a dialogue group', () => {
    expect(findLabel({ label: 'Music' }, { label: 'Voices', group: 'Dialogue' })).toBe('Voices');
});

it('takes none of several dialogue stems', () => {
    expect(findLabel({ label: 'DX 1' }, { label: 'DX 2' })).toBeUndefined();
});
