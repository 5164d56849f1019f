import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Notice from '@/components/Notice';
import { t } from '@/localisation';
import DemoButton from '@/screens/Sources/components/DemoButton';
import { useAppSelector } from '@/store';
import { describeLink } from '@/utility/connectionText';

const Container = styled.View`
    padding: 6px 8px 0px;
`;

/** Says why no audio is arriving: a sender's problem on every tab, and the lack of any sender on the board. */
export default function ConnectionBanner({ isBoardFocused }: { isBoardFocused: boolean }): ReactElement | null {
    const { link, session, target } = useAppSelector((state) => state.connection);
    const problem = target && describeLink(link, target).problem;

    if (problem) {
        return <Container testID="connection-banner"><Notice {...problem} /></Container>;
    }
    if (isBoardFocused && !session) {
        return (
            <Container>
                <Notice colour="accent" title={t('no-audio-title')} description={t('no-audio-advice')}><DemoButton /></Notice>
            </Container>
        );
    }
    return null;
}
