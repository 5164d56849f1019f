import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import styled from 'styled-components/native';
import ArrowDownIcon from '@/assets/icons/arrow-down.svg';
import ArrowToTopIcon from '@/assets/icons/arrow-to-top.svg';
import ArrowUpIcon from '@/assets/icons/arrow-up.svg';
import Button from '@/components/Button';
import Field from '@/components/Field';
import { Fill, Row } from '@/components/Layout';
import { Figure, Text } from '@/components/Typography';
import { t } from '@/localisation';
import type { Readout } from '@/store/board/types';
import type { FormValues } from '../formSchema';

const MOVES = [
    { title: 'setting-readout-first', icon: ArrowToTopIcon, getTargetIndex: (): number => 0 },
    { title: 'setting-readout-up', icon: ArrowUpIcon, getTargetIndex: (index: number): number => index - 1 },
    { title: 'setting-readout-down', icon: ArrowDownIcon, getTargetIndex: (index: number): number => index + 1 },
] as const;

const Position = styled(Figure)`
    min-width: 18px;
`;

export default function ReadoutOrderField(): ReactElement {
    const { field: { value: order, onChange } } = useController<FormValues, 'readoutOrder'>({ name: 'readoutOrder' });

    const moveReadout = (readout: Readout, targetIndex: number): void => {
        const others = order.filter((other) => other !== readout);
        onChange([...others.slice(0, targetIndex), readout, ...others.slice(targetIndex)]);
    };

    return (
        <Field label={t('setting-readoutOrder')}>
            {order.map((readout, index) => {
                const name = t(`setting-readout-${readout}`);
                return (
                    <Row key={readout} $gap={6}>
                        <Position $colour="textSecondary">{index + 1}</Position>
                        <Fill><Text>{name}</Text></Fill>
                        {MOVES.map(({ title, icon, getTargetIndex }) => {
                            const targetIndex = getTargetIndex(index);
                            return (
                                <Button
                                    key={title}
                                    title={t(title, { name })}
                                    icon={icon}
                                    isIconOnly
                                    variant="neutral"
                                    disabled={targetIndex === index || targetIndex < 0 || targetIndex >= order.length}
                                    onPress={() => moveReadout(readout, targetIndex)}
                                />
                            );
                        })}
                    </Row>
                );
            })}
        </Field>
    );
}
