import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import Layer from '../shared/Layer';
import LivePath from '../shared/LivePath';
import Glow from '../shared/room/Glow';
import { formatDisc } from '../shared/room/shapes';
import SpeakerGlyphs from '../shared/room/SpeakerGlyphs';
import SpeakerLamps from '../shared/room/SpeakerLamps';
import TintedPlot from '../shared/room/TintedPlot';
import type { Marks } from '../shared/useMarks';
import { formatRoom, type Room } from './geometry';
import { TRAIL_PARTS } from './painter';

interface RoomSceneProps {
    room: Room;
    marks: Marks;
    colour: string;
}

/** In units of the room. */
const GLOW_DIAMETER = 0.8;
const TRAIL_OPACITIES = [0.9, 0.5, 0.22];

export default function RoomScene({ room, marks, colour }: RoomSceneProps): ReactElement {
    const { colours } = useTheme();
    const { camera, listener, bounds } = room;
    const paths = formatRoom(room);
    const lineWidth = 1.25 + camera.scale / 200;

    return (
        <>
            <Layer {...bounds}>
                <Path d={paths.plinth} fill={colours.grid} />
                <TintedPlot outline={paths.floor} centre={listener} radius={camera.scale} colour={colour} />
                <Path d={paths.floorGrid} fill="none" stroke={colours.grid} />
                <Path testID="dome" d={paths.dome} fill="none" stroke={colours.gridStrong} strokeOpacity={0.45} />
                {paths.heightLayer !== '' && <Path d={paths.heightLayer} fill={colour} fillOpacity={0.06} stroke={colour} strokeOpacity={0.35} />}
                <Path d={formatDisc(listener, lineWidth * 1.5)} fill={colours.textSecondary} />
                <SpeakerGlyphs glyphs={room.glyphs} fontSize={room.fontSize} />
            </Layer>
            {room.speakers.map(({ glowMark, point }) => (
                <Glow key={glowMark} marks={marks} name={glowMark} centre={point} diameter={Math.round(camera.scale * GLOW_DIAMETER)} colour={colour} />
            ))}
            <Layer {...bounds}>
                <SpeakerLamps marks={marks} colour={colour} />
                <LivePath marks={marks} name="vector-shadow" fill={colours.text} fillOpacity={0.14} />
                {TRAIL_PARTS.map(({ mark }, index) => (
                    <LivePath
                        key={mark}
                        marks={marks}
                        name={mark}
                        fill="none"
                        stroke={colours.warning}
                        strokeOpacity={TRAIL_OPACITIES[index]}
                        strokeWidth={lineWidth * (1.5 - index * 0.3)}
                        strokeLinejoin="round"
                    />
                ))}
                <LivePath marks={marks} name="vector" stroke={colours.text} strokeWidth={lineWidth} strokeLinecap="round" />
                <LivePath marks={marks} name="vector-tip" fill={colours.text} stroke={colours.text} strokeOpacity={0.25} strokeWidth={3 * lineWidth} />
            </Layer>
        </>
    );
}
