import { type DirectionalSpeaker, getDirection, RADIANS_PER_DEGREE, type Vector } from '@/dsp/spatial/directions';
import { formatPoint } from '../shared/pathData';
import type { Point } from '../shared/room/shapes';
import { canFormImage, getNeighbours } from './neighbours';

type FormatPolygon = (channelRadii: readonly number[]) => string;

/** Beside a much quieter neighbour, a corner gets a shoulder. Without one, a lone speaker's polygon would have no area. */
const SHOULDER_DEGREES = 11;
const SHOULDER_RADIUS_FRACTION = 0.7;

/** Returns a function that formats one layer's polygon from each channel's radius. It has a corner in each speaker's direction. */
export function createPolygonFormatter(speakers: readonly DirectionalSpeaker[], centre: Point): FormatPolygon {
    const edges = getNeighbours(speakers).map((neighbours) => {
        const { first, second, spanDegrees } = neighbours;
        const [sinSpan, sinShoulder, sinRest] = [spanDegrees, SHOULDER_DEGREES, spanDegrees - SHOULDER_DEGREES]
            .map((degrees) => Math.sin(degrees * RADIANS_PER_DEGREE));
        return {
            first,
            second,
            passesThroughCentre: !canFormImage(neighbours),
            firstShoulder: getDirection(first.azimuth + SHOULDER_DEGREES),
            secondShoulder: getDirection(second.azimuth - SHOULDER_DEGREES),
            /** At this ratio of the two radii, the straight edge passes through the shoulder, so the shape changes smoothly. */
            shoulderRatio: SHOULDER_RADIUS_FRACTION * sinShoulder / (sinSpan - SHOULDER_RADIUS_FRACTION * sinRest),
        };
    });
    const formatVertex = ({ x, y }: Vector, radius: number): string => formatPoint(centre.x + x * radius, centre.y - y * radius);
    const cornerDirections = speakers.map(({ azimuth }) => getDirection(azimuth));

    return (channelRadii) => {
        if (speakers.every(({ channel }) => channelRadii[channel] === 0)) {
            return '';
        }
        const vertices: string[] = [];
        edges.forEach(({ first, second, passesThroughCentre, firstShoulder, secondShoulder, shoulderRatio }, index) => {
            const firstRadius = channelRadii[first.channel];
            const secondRadius = channelRadii[second.channel];
            vertices.push(formatVertex(cornerDirections[index], firstRadius));
            if (passesThroughCentre || secondRadius < firstRadius * shoulderRatio) {
                vertices.push(formatVertex(firstShoulder, firstRadius * SHOULDER_RADIUS_FRACTION));
            }
            if (passesThroughCentre) {
                vertices.push(formatPoint(centre.x, centre.y));
            }
            if (passesThroughCentre || firstRadius < secondRadius * shoulderRatio) {
                vertices.push(formatVertex(secondShoulder, secondRadius * SHOULDER_RADIUS_FRACTION));
            }
        });
        return `M${vertices.join('L')}z`;
    };
}
