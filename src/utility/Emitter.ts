export type Unsubscribe = () => void;

export function combineUnsubscribes(unsubscribes: readonly Unsubscribe[]): Unsubscribe {
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/** A list of listeners for one typed event. */
export class Emitter<Event> {
    private listeners: Array<(event: Event) => void> = [];

    subscribe(listener: (event: Event) => void): Unsubscribe {
        this.listeners = [...this.listeners, listener];
        return () => {
            this.listeners = this.listeners.filter((candidate) => candidate !== listener);
        };
    }

    emit(event: Event): void {
        for (const listener of this.listeners) {
            listener(event);
        }
    }
}
