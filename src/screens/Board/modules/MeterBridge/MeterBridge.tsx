import { Fragment, type ReactElement, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { NestedTapArea } from '../../components/TapArea';
import Layer from '../shared/Layer';
import useMarks from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import OverLamp from './components/OverLamp';
import StripBackground from './components/StripBackground';
import StripBars from './components/StripBars';
import StripText from './components/StripText';
import { getBridgeLayout } from './layout';
import { startPainter } from './painter';

export default function MeterBridge({ context }: ModuleViewProps): ReactElement {
    const layout = useMemo(() => getBridgeLayout(context), [context]);
    const marks = useMarks(startPainter, context);
    const size = { width: layout.width, height: context.height };
    const allStripProps = layout.strips.map((strip, index) => ({ context, layout, strip, marks, index }));

    const bridge = (
        <View style={size}>
            <Layer {...size}>
                {allStripProps.map((props) => <StripBackground key={props.index} {...props} />)}
            </Layer>
            {allStripProps.map((props) => (
                <Fragment key={props.index}>
                    <StripBars {...props} />
                    {context.detail !== 'minimal' && <StripText {...props} />}
                    <OverLamp {...props} />
                </Fragment>
            ))}
        </View>
    );

    if (layout.width <= context.width) {
        return bridge;
    }
    return (
        <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={size}>
            <NestedTapArea>{bridge}</NestedTapArea>
        </ScrollView>
    );
}
