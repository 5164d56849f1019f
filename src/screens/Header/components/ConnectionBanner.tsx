import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Notice from '@/components/Notice';
import { CORNER_RADIUS } from '@/components/theme';
import { t } from '@/localisation';
import DemoButton from '@/screens/Sources/components/DemoButton';
import { useAppSelector } from '@/store';
import { selectIsFrozen } from '@/store/connection/selectors';
import { describeLink } from '@/utility/connectionText';
import useIsCompact from '@/utility/useIsCompact';

const Container = styled.View`
    padding: 6px 8px 0px;
`;

/** Lies over frozen meters, so that a dropout does not resize the board. */
const Overlay = styled.View`
    position: absolute;
    z-index: 1;
    top: 0px;
    align-self: center;
    width: 360px;
    max-width: 96%;
    border-radius: ${CORNER_RADIUS}px;
    border-width: 1px;
    border-color: ${({ theme }) => theme.colours.warning};
    background-color: ${({ theme }) => theme.colours.surface};
`;

/** Says why no audio is arriving: a sender's problem on every tab, and the lack of any sender on the board. */
export default function ConnectionBanner({ isBoardFocused }: { isBoardFocused: boolean }): ReactElement | null {
    const { link, session, target } = useAppSelector((state) => state.connection);
    const isFrozen = useAppSelector(selectIsFrozen);
    const advice = useIsCompact() ? undefined : t('no-audio-advice');
    const problem = target && describeLink(link, target).problem;

    if (problem) {
        const Banner = isBoardFocused && isFrozen ? Overlay : Container;
        return <Banner testID="connection-banner"><Notice {...problem} /></Banner>;
    }
    if (isBoardFocused && !session) {
        return (
            <Container>
                <Notice colour="accent" title={t('no-audio-title')} description={advice}><DemoButton /></Notice>
            </Container>
        );
    }
    return null;
}
