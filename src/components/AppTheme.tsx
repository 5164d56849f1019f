import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useAppSelector } from '@/store';
import { themes } from './theme';

/** Gives the user's theme to styled components, the navigator and the status bar. */
export default function AppTheme({ children }: PropsWithChildren): ReactElement {
    const preference = useAppSelector((state) => state.settings.theme);
    const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
    const theme = themes[preference === 'system' ? systemScheme : preference];

    const navigationTheme = useMemo(() => {
        const base = theme.isDark ? DarkTheme : DefaultTheme;
        const { accent, background, divider, text } = theme.colours;
        return { ...base, colors: { ...base.colors, primary: accent, background, card: background, border: divider, text } };
    }, [theme]);

    return (
        <ThemeProvider theme={theme}>
            <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
            <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>{children}</NavigationContainer>
        </ThemeProvider>
    );
}
