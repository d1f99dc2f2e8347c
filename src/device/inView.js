/** Whether the middle of a `box` in a camera's `frame` shows, when that frame covers a `view`. */
export const isInView = (box, frame, view) => {
  const scale = Math.max(view.width / frame.width, view.height / frame.height);
  const shows = (from, to, side) => Math.abs(from + to - frame[side]) * scale <= view[side];
  return shows(box.left, box.right, 'width') && shows(box.top, box.bottom, 'height');
};
