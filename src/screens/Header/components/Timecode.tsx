import { type ReactElement, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import LiveText from '@/components/LiveText';
import { t } from '@/localisation';
import { useAppSelector } from '@/store';
import { selectIsFrozen } from '@/store/connection/selectors';
import { useEngine } from '@/utility/services';
import { formatTimecode } from '@/utility/timecode';
import useDisplayFrames from '@/utility/useDisplayFrames';

const NO_TIMECODE = '--:--:--:--';
const WIDTH_EM = 6.3;

export default function Timecode({ fontSize }: { fontSize: number }): ReactElement {
    const { colours } = useTheme();
    const engine = useEngine();
    const isCurrent = useAppSelector((state) => state.connection.session !== null && !selectIsFrozen(state));
    const text = useSharedValue<string | number>(NO_TIMECODE);
    const latestText = useRef(NO_TIMECODE);

    useDisplayFrames(() => {
        const timecode = engine?.session ? formatTimecode(engine.position, engine.session) : NO_TIMECODE;
        if (timecode !== latestText.current) {
            latestText.current = timecode;
            text.set(timecode);
        }
    });

    return (
        <LiveText
            text={text}
            label={t('header-timecode')}
            fontSize={fontSize}
            width={Math.ceil(fontSize * WIDTH_EM)}
            colours={[isCurrent ? colours.text : colours.textSecondary]}
            testID="timecode"
        />
    );
}
