/** Phones activate a focused control themselves. */
export function spaceKey(_press: () => void): object {
  return {};
}
