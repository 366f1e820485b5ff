/** The backgrounds of the classroom grid. Each has a contrast of at least 4.5:1 with `onHero` text. */
export const classroomColors = {
  stageGradient: ['#1E4640', '#12292A'],
  stageAvatar: 'rgba(255, 255, 255, 0.14)',
  tiles: ['#274078', '#6B4E12', '#4C2E83', '#7A2F45'],
};
