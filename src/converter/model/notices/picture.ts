export const PICTURE_NOTICES = {
  animationDropped: 'Only the first frame of the animation is kept.',
};
