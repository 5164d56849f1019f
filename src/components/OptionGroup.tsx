import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import Field, { type FieldProps } from './Field';
import { Row } from './Layout';
import { applyOpacity, CORNER_RADIUS, TOUCH_TARGET } from './theme';
import Touchable from './Touchable';
import { Label } from './Typography';

export interface Option<Value> {
    value: Value;
    title: string;
}

interface OptionGroupProps<Value> extends FieldProps {
    options: ReadonlyArray<Option<Value>>;
    value: Value;
    onChange(value: Value): void;
}

const Chip = styled(Touchable)<{ $isSelected: boolean }>`
    align-items: center;
    justify-content: center;
    min-width: 64px;
    max-width: 100%;
    min-height: ${TOUCH_TARGET}px;
    padding: 0px 14px;
    border-radius: ${CORNER_RADIUS}px;
    border-width: 1px;
    border-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colours.accent : theme.colours.control)};
    background-color: ${({ theme, $isSelected }) => ($isSelected ? applyOpacity(theme.colours.accent, 0.1) : theme.colours.control)};
`;

/** A labelled choice of one option. The options wrap onto further lines. */
export default function OptionGroup<Value>({ options, value, onChange, ...field }: OptionGroupProps<Value>): ReactElement {
    return (
        <Field {...field}>
            <Row $gap={6} $wrap role="radiogroup" aria-label={field.label}>
                {options.map((option, index) => {
                    const isSelected = option.value === value;
                    return (
                        <Chip
                            key={index}
                            role="radio"
                            aria-checked={isSelected}
                            $isSelected={isSelected}
                            onPress={() => onChange(option.value)}
                        >
                            <Label $colour={isSelected ? 'accent' : 'text'} numberOfLines={1}>{option.title}</Label>
                        </Chip>
                    );
                })}
            </Row>
        </Field>
    );
}
