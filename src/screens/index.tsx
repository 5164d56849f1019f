import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import BoardIcon from '@/assets/icons/board.svg';
import LayoutsIcon from '@/assets/icons/layouts.svg';
import SourcesIcon from '@/assets/icons/sources.svg';
import StandardsIcon from '@/assets/icons/standards.svg';
import Icon, { type IconSource } from '@/components/Icon';
import { FONTS } from '@/components/theme';
import { type MessageKey, t } from '@/localisation';
import Board from './Board';
import StorageNotice from './Board/components/StorageNotice';
import Header from './Header';
import ConnectionBanner from './Header/components/ConnectionBanner';
import Layouts from './Layouts';
import Sources from './Sources';
import Standards from './Standards';
import type { TabParams } from './types';

/** Inter's line is taller than the system font's, so a label below its icon needs more than the default height. */
const TAB_BAR_HEIGHT = 54;

const Tab = createBottomTabNavigator<TabParams>();

const Window = styled(SafeAreaView)`
    flex: 1;
    background-color: ${({ theme }) => theme.colours.background};
`;

const Main = styled.KeyboardAvoidingView`
    flex: 1;
`;

function getTabOptions(title: MessageKey, icon: IconSource): BottomTabNavigationOptions {
    return {
        title: t(title),
        tabBarIcon: ({ focused }) => <Icon source={icon} size={22} colour={focused ? 'accent' : 'textSecondary'} />,
    };
}

/** One header stands above all four tabs. */
function renderWindow({ state, children }: { state: NavigationState; children: ReactNode }): ReactElement {
    const isBoardFocused = state.routes[state.index].name === 'Board';
    // An edge-to-edge Android window is not resized for the keyboard. On iOS each scroll view adjusts its own insets.
    const avoidsKeyboard = Platform.OS === 'android' && !isBoardFocused;
    return (
        <Window edges={['top', 'left', 'right']}>
            <Header isBoardFocused={isBoardFocused} />
            <Main role="main" behavior="padding" enabled={avoidsKeyboard}>
                <ConnectionBanner isBoardFocused={isBoardFocused} />
                <StorageNotice />
                {children}
            </Main>
        </Window>
    );
}

export default function Tabs(): ReactElement {
    const { colours } = useTheme();
    const insets = useSafeAreaInsets();
    const screenOptions: BottomTabNavigationOptions = {
        headerShown: false,
        tabBarInactiveTintColor: colours.textSecondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: { fontFamily: FONTS.medium, fontWeight: 'normal' },
    };

    return (
        <Tab.Navigator detachInactiveScreens layout={renderWindow} screenOptions={screenOptions}>
            <Tab.Screen name="Board" component={Board} options={getTabOptions('tab-board', BoardIcon)} />
            <Tab.Screen name="Sources" component={Sources} options={getTabOptions('tab-sources', SourcesIcon)} />
            <Tab.Screen name="Layouts" component={Layouts} options={getTabOptions('tab-layouts', LayoutsIcon)} />
            <Tab.Screen name="Standards" component={Standards} options={getTabOptions('tab-standards', StandardsIcon)} />
        </Tab.Navigator>
    );
}
