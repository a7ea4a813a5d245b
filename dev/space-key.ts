const CONTROLS = "[role=checkbox], [role=switch], [role=radio], [role=tab]";

/** react-native-web takes Space only on a button, and a keyboard needs it on these too. */
export function pressOnSpace(event: KeyboardEvent): void {
  const { key, repeat, target } = event;
  if (key !== " " || !(target instanceof HTMLElement) || !target.matches(CONTROLS)) return;
  event.preventDefault();
  if (!repeat) target.click();
}
