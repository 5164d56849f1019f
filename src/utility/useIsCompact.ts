import { useWindowDimensions } from 'react-native';
import { COMPACT_WIDTH } from '@/components/theme';

export default function useIsCompact(): boolean {
    return useWindowDimensions().width < COMPACT_WIDTH;
}
