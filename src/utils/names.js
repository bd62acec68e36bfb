export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}
