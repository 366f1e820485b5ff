import { create } from 'zustand';

/** `sheets` is `[{ id, onClose }]`, with the topmost last. */
export const useOpenSheets = create(() => ({ sheets: [] }));

/** Returns the function that removes `sheet` again. */
export function addOpenSheet(sheet) {
  useOpenSheets.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
  return () => useOpenSheets.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== sheet) }));
}

export function closeAllSheets() {
  useOpenSheets.getState().sheets.forEach(({ onClose }) => onClose());
}
