import { CLOSE_PATH, MOVE_TO, RELATIVE_LINE_TO, writeCharacter, writeCommand } from './pathText';

/** Writes closed polygons to `pathTextOutput`, leaving out the corners that are too slight to see. */
export class PolygonWriter {
    /** Characters written so far. */
    length: i32 = 0;
    /** The most area that may lie between one written edge and the corners that it replaces. */
    areaTolerance: f64 = 0;
    private polygonStart: i32 = 0;
    private edgeCount: i32 = 0;
    private x: i32 = 0;
    private y: i32 = 0;
    /** The edge that ends at the current point and is not written yet. */
    private edgeX: i32 = 0;
    private edgeY: i32 = 0;
    private areaError: f64 = 0;

    moveTo(x: i32, y: i32): void {
        this.polygonStart = this.length;
        this.edgeCount = 0;
        this.length = writeCommand(this.length, MOVE_TO, x, y);
        this.x = x;
        this.y = y;
    }

    lineTo(x: i32, y: i32): void {
        const deltaX: i32 = x - this.x;
        const deltaY: i32 = y - this.y;
        this.areaError += 0.5 * Math.abs((deltaX * this.edgeY - deltaY * this.edgeX) as f64);
        if (this.areaError > this.areaTolerance) {
            this.writeEdge();
        }
        this.edgeX += deltaX;
        this.edgeY += deltaY;
        this.x = x;
        this.y = y;
    }

    /** A polygon that has been simplified to a line is discarded. */
    close(): void {
        this.writeEdge();
        this.length = this.edgeCount < 2 ? this.polygonStart : writeCharacter(this.length, CLOSE_PATH);
    }

    private writeEdge(): void {
        this.length = writeCommand(this.length, RELATIVE_LINE_TO, this.edgeX, this.edgeY);
        this.edgeCount++;
        this.edgeX = 0;
        this.edgeY = 0;
        this.areaError = 0;
    }
}
