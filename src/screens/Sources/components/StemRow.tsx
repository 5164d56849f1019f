import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';
import { Swatch } from '@/components/ColourPicker';
import { Fill, Hairline, Row } from '@/components/Layout';
import Touchable from '@/components/Touchable';
import { Caption, Label } from '@/components/Typography';
import { t } from '@/localisation';
import StemSettings from '@/screens/modals/StemSettings';
import type { DisplayedSource } from '@/store/stems/types';
import { getSourceName } from '@/utility/connectionText';
import NudgeControl from './NudgeControl';

const EditArea = styled(Touchable)`
    flex: 1;
    flex-direction: row;
    align-items: center;
    gap: 12px;
    min-height: 60px;
`;

export default function StemRow({ source, hasNudge }: { source: DisplayedSource; hasNudge: boolean }): ReactElement {
    const [isEditing, setEditing] = useState(false);
    return (
        <>
            <Row testID={`${source.role}-row`}>
                <EditArea accessibilityHint={t('stem-edit-hint')} onPress={() => setEditing(true)}>
                    <Swatch $colourIdx={source.colourIdx} />
                    <Fill>
                        <Label numberOfLines={1}>{getSourceName(source)}</Label>
                        <Caption numberOfLines={1}>{`${source.format} · ${source.group || t('stem-no-group')}`}</Caption>
                    </Fill>
                </EditArea>
                {hasNudge && <NudgeControl source={source} />}
            </Row>
            <Hairline />
            {isEditing && <StemSettings source={source} onClose={() => setEditing(false)} />}
        </>
    );
}
