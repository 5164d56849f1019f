import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import styled from 'styled-components/native';
import MinusIcon from '@/assets/icons/minus.svg';
import PlusIcon from '@/assets/icons/plus.svg';
import Button from '@/components/Button';
import { Fill, Row } from '@/components/Layout';
import { Figure, Text } from '@/components/Typography';
import { t } from '@/localisation';

interface CellStepperProps {
    dimension: 'column' | 'row' | 'width' | 'height';
    value: number;
    minimum: number;
    maximum: number;
    onChange(value: number): void;
}

const Value = styled(Figure)`
    min-width: 32px;
    text-align: center;
`;

export default function CellStepper({ dimension, value, minimum, maximum, onChange }: CellStepperProps): ReactElement {
    const label = t(`board-${dimension}`);
    const changeValue = (nextValue: number): void => {
        onChange(nextValue);
        AccessibilityInfo.announceForAccessibility(`${label} ${nextValue}`);
    };

    return (
        <Row role="group" aria-label={label}>
            <Fill><Text>{label}</Text></Fill>
            <Button
                title={t(`board-${dimension}-decrease`)}
                icon={MinusIcon}
                isIconOnly
                variant="neutral"
                disabled={value <= minimum}
                onPress={() => changeValue(value - 1)}
            />
            <Value>{value}</Value>
            <Button
                title={t(`board-${dimension}-increase`)}
                icon={PlusIcon}
                isIconOnly
                variant="neutral"
                disabled={value >= maximum}
                onPress={() => changeValue(value + 1)}
            />
        </Row>
    );
}
