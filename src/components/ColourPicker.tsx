import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import CheckIcon from '@/assets/icons/check.svg';
import { t } from '@/localisation';
import { PALETTE_NAMES } from '@/utility/palette';
import Field, { type FieldProps } from './Field';
import Icon from './Icon';
import { Row } from './Layout';
import { TOUCH_TARGET } from './theme';
import Touchable from './Touchable';

interface ColourPickerProps extends FieldProps {
    /** An index into the palette; null selects none. */
    value: number | null;
    onChange(colourIdx: number): void;
}

const Grid = styled(Row)`
    max-width: ${8 * TOUCH_TARGET}px;
`;

export const SwatchButton = styled(Touchable)`
    align-items: center;
    justify-content: center;
    width: ${TOUCH_TARGET}px;
    height: ${TOUCH_TARGET}px;
`;

export const Swatch = styled.View<{ $colourIdx: number }>`
    align-items: center;
    justify-content: center;
    width: 30px;
    height: 30px;
    border-radius: 15px;
    background-color: ${({ theme, $colourIdx }) => theme.palette[$colourIdx]};
`;

export default function ColourPicker({ value, onChange, ...field }: ColourPickerProps): ReactElement {
    return (
        <Field {...field}>
            <Grid $gap={0} $wrap role="radiogroup" aria-label={field.label}>
                {PALETTE_NAMES.map((name, colourIdx) => (
                    <SwatchButton
                        key={name}
                        role="radio"
                        aria-label={t(`colour-${name}`)}
                        aria-checked={colourIdx === value}
                        onPress={() => onChange(colourIdx)}
                    >
                        <Swatch $colourIdx={colourIdx}>
                            {colourIdx === value && <Icon source={CheckIcon} colour="onAccent" />}
                        </Swatch>
                    </SwatchButton>
                ))}
            </Grid>
        </Field>
    );
}
