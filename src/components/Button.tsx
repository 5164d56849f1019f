import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Icon, { type IconSource } from './Icon';
import { applyOpacity, type ColourRole, CORNER_RADIUS, TOUCH_TARGET } from './theme';
import Touchable, { type TouchableProps } from './Touchable';
import { Label } from './Typography';

const VARIANTS = {
    tinted: { foreground: 'accent', background: 'accent', opacity: 0.1 },
    filled: { foreground: 'onAccent', background: 'accent', opacity: 1 },
    neutral: { foreground: 'text', background: 'control', opacity: 1 },
    plain: { foreground: 'textSecondary', background: 'control', opacity: 0 },
    danger: { foreground: 'danger', background: 'danger', opacity: 0.1 },
} satisfies Record<string, { foreground: ColourRole; background: ColourRole; opacity: number }>;

type Variant = keyof typeof VARIANTS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
    /** Always the accessible name, also when it is not drawn. */
    title: string;
    icon?: IconSource;
    isIconOnly?: boolean;
    variant?: Variant;
}

const Container = styled(Touchable)<{ $variant: Variant; $isIconOnly: boolean }>`
    flex-direction: row;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-width: ${TOUCH_TARGET}px;
    min-height: ${TOUCH_TARGET}px;
    padding: 0px ${({ $isIconOnly }) => ($isIconOnly ? 0 : 14)}px;
    border-radius: ${CORNER_RADIUS}px;
    background-color: ${({ theme, $variant }) => applyOpacity(theme.colours[VARIANTS[$variant].background], VARIANTS[$variant].opacity)};
`;

const ButtonLabel = styled(Label)`
    flex-shrink: 1;
`;

export default function Button({ title, icon, isIconOnly = false, variant = 'tinted', ...props }: ButtonProps): ReactElement {
    const { foreground } = VARIANTS[variant];
    return (
        <Container aria-label={title} $variant={variant} $isIconOnly={isIconOnly} {...props}>
            {icon && <Icon source={icon} colour={foreground} />}
            {!isIconOnly && <ButtonLabel $colour={foreground} numberOfLines={1}>{title}</ButtonLabel>}
        </Container>
    );
}
