export type Shortcuts = { undo: () => void; redo: () => void; remove: () => void };

/** Only the web twin has keys to listen to. */
export const useShortcuts = (_shortcuts: Shortcuts): void => {};
