export function DriversScreen() {
  return null;
}
