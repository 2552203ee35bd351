/** On a phone, the gesture handler itself stops the lists under a drag from scrolling. */
export function useStillWhileDragging(_isDragging: boolean): void {
  return undefined;
}
