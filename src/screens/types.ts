export type TabParams = {
    Board: undefined;
    Sources: undefined;
    Layouts: undefined;
    Standards: undefined;
};
