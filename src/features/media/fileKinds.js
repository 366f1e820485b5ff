/** The props of the `IconTile` of each kind of file. */
export const KIND_APPEARANCE = {
  pdf: { icon: 'file-pdf-box', tone: 'danger' },
  image: { icon: 'image-outline', tone: 'info' },
  video: { icon: 'play-circle-outline', tone: 'highlight' },
  note: { icon: 'note-text-outline', tone: 'accent' },
};
