import type { BoardContent } from '../board/types';

export interface Layout extends BoardContent {
    id: string;
    name: string;
    origin: 'factory' | 'user';
    factoryKey?: string;
    factoryVersion?: number;
    /** Whether the user has saved over or renamed a factory layout. */
    userModified: boolean;
    /** ISO 8601. */
    createdAt: string;
    updatedAt: string;
}

/** A layout as it is bundled with the app. */
export interface FactoryLayout extends BoardContent {
    key: string;
    /** Raise it whenever the file changes, so that unmodified copies are replaced at the next launch. */
    version: number;
    name: string;
    /** The job that the board is for. */
    description: string;
}
