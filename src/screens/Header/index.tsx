import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import CupolaIcon from '@/assets/icons/cupola.svg';
import SettingsIcon from '@/assets/icons/settings.svg';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import { Column, Fill, Row } from '@/components/Layout';
import { t } from '@/localisation';
import BoardActions from '../Board/components/BoardActions';
import About from '../modals/About';
import ActiveStandard from './components/ActiveStandard';
import ConnectionStatus from './components/ConnectionStatus';
import ListenControl from './components/ListenControl';
import Timecode from './components/Timecode';

/** Below this width the header takes two rows. */
const SINGLE_ROW_WIDTH = 800;
const LOGO_WIDTH = 1000;

const Container = styled(Column)`
    padding: 8px 8px 2px 16px;
`;

export default function Header({ isBoardFocused }: { isBoardFocused: boolean }): ReactElement {
    const navigation = useNavigation();
    const { width } = useWindowDimensions();
    const [isAboutOpen, setAboutOpen] = useState(false);
    const isSingleRow = width >= SINGLE_ROW_WIDTH;
    const openAbout = (): void => setAboutOpen(true);

    const summary = (
        <Row $gap={isSingleRow ? 28 : 16}>
            <ConnectionStatus onPress={() => navigation.navigate('Sources')} />
            <ActiveStandard onPress={() => navigation.navigate('Standards')} />
        </Row>
    );

    return (
        <Container $gap={0} role="banner">
            <Row $gap={isSingleRow ? 14 : 0}>
                {width >= LOGO_WIDTH && <Icon source={CupolaIcon} size={30} colour="accent" />}
                <Timecode fontSize={width >= LOGO_WIDTH ? 32 : 26} />
                <Fill>{isSingleRow && summary}</Fill>
                <Row $gap={4}>
                    {isSingleRow && isBoardFocused && <BoardActions />}
                    <ListenControl />
                    <Button title={t('header-settings')} icon={SettingsIcon} isIconOnly variant="plain" onPress={openAbout} />
                </Row>
            </Row>
            {!isSingleRow && (
                <Row $gap={4}>
                    <Fill>{summary}</Fill>
                    {isBoardFocused && <BoardActions />}
                </Row>
            )}
            {isAboutOpen && <About onClose={() => setAboutOpen(false)} />}
        </Container>
    );
}
