import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import ChevronDownIcon from '@/assets/icons/chevron-down.svg';
import HeadphonesIcon from '@/assets/icons/headphones.svg';
import ListeningIcon from '@/assets/icons/listening.svg';
import Icon from '@/components/Icon';
import { Row } from '@/components/Layout';
import { applyOpacity, CORNER_RADIUS, MAX_FONT_SCALE, TOUCH_TARGET } from '@/components/theme';
import Touchable from '@/components/Touchable';
import { Label } from '@/components/Typography';
import { t } from '@/localisation';
import Listen from '@/screens/modals/Listen';
import { useAppDispatch, useAppSelector } from '@/store';
import { updateSettings } from '@/store/settings';
import { selectDisplayedSources } from '@/store/stems/selectors';
import { getSourceName } from '@/utility/connectionText';
import useListenEngine from './useListenEngine';

/** In a narrower window the header needs the room for the connection and the standard. */
const MIN_WIDTH_FOR_TITLE = 1000;

const Segments = styled(Row)`
    border-radius: ${CORNER_RADIUS}px;
    overflow: hidden;
`;

const Segment = styled(Touchable)<{ $isOn: boolean }>`
    flex-direction: row;
    align-items: center;
    gap: 8px;
    min-height: ${TOUCH_TARGET}px;
    padding: 0px 12px;
    background-color: ${({ theme, $isOn }) => ($isOn ? applyOpacity(theme.colours.accent, 0.14) : theme.colours.control)};
`;

const SegmentTitle = styled(Label).attrs({ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE })`
    max-width: 110px;
`;

/** The Listen switch, and the button that opens its sheet. While one source plays alone, the switch names it. */
export default function ListenControl(): ReactElement {
    useListenEngine();
    const dispatch = useAppDispatch();
    const { listenOn, listenSourceId } = useAppSelector((state) => state.settings);
    const soloSource = useAppSelector(selectDisplayedSources).find(({ id }) => id === listenSourceId);
    const hasTitle = useWindowDimensions().width >= MIN_WIDTH_FOR_TITLE;
    const [isSheetOpen, setSheetOpen] = useState(false);

    const colour = listenOn ? 'accent' : 'text';
    const title = listenOn && soloSource ? getSourceName(soloSource) : t('listen');

    return (
        <>
            <Segments $gap={1}>
                <Segment
                    role="switch"
                    aria-label={t('listen')}
                    aria-checked={listenOn}
                    $isOn={listenOn}
                    onPress={() => dispatch(updateSettings({ listenOn: !listenOn }))}
                >
                    <Icon source={listenOn ? ListeningIcon : HeadphonesIcon} colour={colour} />
                    {hasTitle && <SegmentTitle $colour={colour}>{title}</SegmentTitle>}
                </Segment>
                <Segment aria-label={t('listen-settings')} $isOn={listenOn} onPress={() => setSheetOpen(true)}>
                    <Icon source={ChevronDownIcon} colour={colour} />
                </Segment>
            </Segments>
            {isSheetOpen && <Listen onClose={() => setSheetOpen(false)} />}
        </>
    );
}
