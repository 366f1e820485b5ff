export function getFirstName(name) {
  return name.trim().split(/\s+/)[0];
}

export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords.map((word) => [...word][0]?.toUpperCase()).join('');
}
