import { Platform } from 'react-native';

/** A tablet moves and fades a View without redrawing it. A browser does so only when told to expect the change. */
export function createLayerHint(property: 'transform' | 'opacity'): { willChange?: string } {
    return Platform.select({ web: { willChange: property }, default: {} });
}
