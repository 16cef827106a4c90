export function SetupChecklist() {
  return null;
}
