import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Column } from '@/components/Layout';
import ScrollScreen from '@/components/ScrollScreen';
import { t } from '@/localisation';
import AddressForm from './components/AddressForm';
import DemoButton from './components/DemoButton';
import SenderList from './components/SenderList';
import StemList from './components/StemList';

const TWO_COLUMN_WIDTH = 1000;

const Panes = styled.View<{ $isWide: boolean }>`
    flex-direction: ${({ $isWide }) => ($isWide ? 'row' : 'column')};
    gap: ${({ $isWide }) => ($isWide ? 56 : 32)}px;
`;

const Pane = styled(Column)<{ $isWide: boolean }>`
    ${({ $isWide }) => $isWide && 'flex: 1;'}
`;

export default function Sources(): ReactElement {
    const isWide = useWindowDimensions().width >= TWO_COLUMN_WIDTH;
    return (
        <ScrollScreen title={t('tab-sources')} action={<DemoButton />}>
            <Panes $isWide={isWide}>
                <Pane $isWide={isWide} $gap={32}>
                    <SenderList />
                    <AddressForm />
                </Pane>
                <Pane $isWide={isWide} $gap={32}>
                    <StemList />
                </Pane>
            </Panes>
        </ScrollScreen>
    );
}
