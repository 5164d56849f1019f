import { Emitter } from '@/utility/Emitter';

/** Asks every timeline on the board to show a record. */
export const locateRequests = new Emitter<number>();
