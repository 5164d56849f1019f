import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import Layer from '../shared/Layer';
import Glow from '../shared/room/Glow';
import SpeakerGlyphs from '../shared/room/SpeakerGlyphs';
import SpeakerLamps from '../shared/room/SpeakerLamps';
import TintedPlot from '../shared/room/TintedPlot';
import type { Marks } from '../shared/useMarks';
import type { ModuleViewProps } from '../types';
import EnergyVector from './EnergyVector';
import { getVectorBounds, type Room } from './geometry';
import { formatScenery } from './scenery';

interface RoomSceneProps extends ModuleViewProps {
    room: Room;
    marks: Marks;
}

/** In units of the room. */
const GLOW_DIAMETER = 0.75;

export default function RoomScene({ context: { width, height, settings }, room, marks }: RoomSceneProps): ReactElement {
    const { colours, palette } = useTheme();
    const { camera, listener } = room;
    const colour = palette[settings.colourIdx];
    const scenery = formatScenery(room);
    const glowDiameter = Math.round(camera.scale * GLOW_DIAMETER);

    return (
        <>
            <Layer width={width} height={height}>
                <Path d={scenery.shell} fill={colours.plot} fillOpacity={0.7} stroke={colours.gridStrong} strokeOpacity={0.7} />
                <Path d={scenery.farRibs} fill="none" stroke={colours.grid} />
                <Path d={scenery.plinth} fill={colours.grid} />
                <TintedPlot outline={scenery.floor} centre={listener} radius={camera.scale} colour={colour} />
                <Path d={scenery.floorGrid} fill="none" stroke={colours.grid} />
                <Path d={scenery.screen} fill={colours.gridStrong} fillOpacity={0.25} stroke={colours.gridStrong} strokeLinejoin="round" />
                <Path d={scenery.nearRibs} fill="none" stroke={colours.grid} strokeOpacity={0.45} />
                {scenery.heightLayer !== '' && (
                    <Path d={scenery.heightLayer} fill={colour} fillOpacity={0.06} stroke={colour} strokeOpacity={0.35} />
                )}
                <Circle cx={listener.x} cy={listener.y} r={2 + camera.scale / 120} fill={colours.textSecondary} />
                <SpeakerGlyphs glyphs={room.glyphs} fontSize={room.fontSize} />
            </Layer>
            {room.speakers.map(({ glowMark, point }) => (
                <Glow key={glowMark} marks={marks} name={glowMark} centre={point} diameter={glowDiameter} colour={colour} />
            ))}
            <Layer width={width} height={height}>
                <SpeakerLamps marks={marks} colour={colour} />
            </Layer>
            <Layer {...getVectorBounds(room)}>
                <EnergyVector marks={marks} lineWidth={1.25 + camera.scale / 200} />
            </Layer>
        </>
    );
}
