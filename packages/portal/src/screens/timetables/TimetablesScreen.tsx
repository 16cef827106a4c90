export function TimetablesScreen() {
  return null;
}
