import type { ModuleContext } from '../../types';
import type { BridgeLayout, StripLayout } from '../layout';

export interface StripProps {
    context: ModuleContext;
    layout: BridgeLayout;
    strip: StripLayout;
}
