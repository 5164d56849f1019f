import { CLOSE_PATH, MOVE_TO, RELATIVE_LINE_TO, writeCharacter, writeCommand } from './pathText';

/** Writes closed polygons to `pathTextOutput`, merging consecutive edges that have the same direction. */
export class PolygonWriter {
    /** Characters written so far. */
    length: i32 = 0;
    private x: i32 = 0;
    private y: i32 = 0;
    /** The edge that ends at the current point and is not written yet. */
    private edgeX: i32 = 0;
    private edgeY: i32 = 0;

    moveTo(x: i32, y: i32): void {
        this.length = writeCommand(this.length, MOVE_TO, x, y);
        this.x = x;
        this.y = y;
    }

    lineTo(x: i32, y: i32): void {
        const deltaX: i32 = x - this.x;
        const deltaY: i32 = y - this.y;
        const isSameDirection = deltaX * this.edgeY === deltaY * this.edgeX && deltaX * this.edgeX + deltaY * this.edgeY >= 0;
        if (!isSameDirection) {
            this.writeEdge();
        }
        this.edgeX += deltaX;
        this.edgeY += deltaY;
        this.x = x;
        this.y = y;
    }

    close(): void {
        this.writeEdge();
        this.length = writeCharacter(this.length, CLOSE_PATH);
    }

    private writeEdge(): void {
        this.length = writeCommand(this.length, RELATIVE_LINE_TO, this.edgeX, this.edgeY);
        this.edgeX = 0;
        this.edgeY = 0;
    }
}
