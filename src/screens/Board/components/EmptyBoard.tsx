import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import BoardIcon from '@/assets/icons/board.svg';
import LayoutsIcon from '@/assets/icons/layouts.svg';
import PlusIcon from '@/assets/icons/plus.svg';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import { t } from '@/localisation';

const styles = StyleSheet.create({
    centred: { flexGrow: 1, justifyContent: 'center' },
});

export default function EmptyBoard({ onAddModule }: { onAddModule(): void }): ReactElement {
    const navigation = useNavigation();
    return (
        <ScrollView contentContainerStyle={styles.centred} alwaysBounceVertical={false}>
            <EmptyState icon={BoardIcon} title={t('board-empty')}>
                <Button title={t('board-empty-add')} icon={PlusIcon} variant="filled" onPress={onAddModule} />
                <Button title={t('board-empty-open-layouts')} icon={LayoutsIcon} onPress={() => navigation.navigate('Layouts')} />
            </EmptyState>
        </ScrollView>
    );
}
