/** Returns "Ananya R." for the user document, or null for a hidden name and for a hidden or deleted account. */
export function getLeaderboardName(user) {
  if (!user || user.isNameHidden || user.deletionRequestedAt) {
    return null;
  }
  const [firstName, ...otherNames] = user.name.trim().split(/\s+/);
  return otherNames.length > 0 ? `${firstName} ${[...otherNames.at(-1)][0].toUpperCase()}.` : firstName;
}
