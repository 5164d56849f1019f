import { INITIAL_CONNECTION_STATE } from '@/metering/connection/types';
import { launchStore } from '../../../test/support/appStore';
import { createSession } from '../../../test/support/sessions';
import { setConnectionState } from '../connection';
import { type LoudnessSettings, updateLoudnessSettings } from '.';
import { selectDialogueSource, selectReRenderSource } from './selectors';

const session = createSession([{ format: '7.1.4' }, { format: 'mono', label: 'DX' }, { format: '5.1', label: 'Print' }]);

async function createState(settings: Partial<LoudnessSettings>) {
    const { dispatch, getState } = await launchStore();
    dispatch(setConnectionState({ ...INITIAL_CONNECTION_STATE, session }));
    dispatch(updateLoudnessSettings(settings));
    return getState();
}

it.each<[LoudnessSettings['dialogueSource'], string | undefined]>([
    ['automatic', 'DX'],
    ['none', undefined],
    [{ id: 'changed', label: 'Print' }, 'Print'],
    [{ id: 'absent', label: 'Absent' }, 'DX'],
])('resolves the dialogue choice %j to %s', async (dialogueSource, expected) => {
    expect(selectDialogueSource(await createState({ dialogueSource }))?.label).toBe(expected);
});

it.each([['stem-2', 'Print'], ['stem-1', undefined]])('takes %s as the re-render only if it is 5.1', async (id, expected) => {
    expect(selectReRenderSource(await createState({ reRenderSource: { id, label: '' } }))?.label).toBe(expected);
});
