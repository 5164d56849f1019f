import type { ReactElement } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import Field, { type FieldProps } from './Field';
import { CORNER_RADIUS, FONTS, TOUCH_TARGET } from './theme';

/** The number pads of iOS have no minus sign. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export const TextBox = styled.TextInput.attrs<{ $hasError?: boolean }>(({ theme }) => ({
    placeholderTextColor: theme.colours.textSecondary,
    keyboardAppearance: theme.isDark ? 'dark' : 'light',
    autoCorrect: false,
}))`
    min-height: ${TOUCH_TARGET}px;
    padding: 0px 12px;
    border-radius: ${CORNER_RADIUS}px;
    border-width: 1px;
    border-color: ${({ theme, $hasError }) => ($hasError ? theme.colours.danger : theme.colours.divider)};
    background-color: ${({ theme }) => theme.colours.control};
    color: ${({ theme }) => theme.colours.text};
    font-family: ${FONTS.regular};
    font-size: 15px;
`;

export default function TextField({ label, hint, error, ...inputProps }: FieldProps & TextInputProps): ReactElement {
    return (
        <Field label={label} hint={hint} error={error}>
            <TextBox aria-label={label} $hasError={Boolean(error)} {...inputProps} />
        </Field>
    );
}
