import { useAppSelector } from '@/store';
import { selectDialogueSource, selectReRenderSource } from '@/store/loudness/selectors';
import { getSourceName } from '@/utility/connectionText';
import type { RoleNames } from './verdictText';

export default function useRoleNames(): RoleNames {
    const dialogue = useAppSelector(selectDialogueSource);
    const reRender = useAppSelector(selectReRenderSource);
    return { dialogue: dialogue ? getSourceName(dialogue) : '', reRender: reRender ? getSourceName(reRender) : '' };
}
