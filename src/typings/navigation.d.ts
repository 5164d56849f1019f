import type { TabParams } from '@/screens/types';

declare global {
    namespace ReactNavigation {
        interface RootParamList extends TabParams {}
    }
}
