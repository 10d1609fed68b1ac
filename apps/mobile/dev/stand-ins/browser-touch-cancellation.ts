const MAX_CLICK_DISTANCE = 10;

/** On a phone, a swipe or a drag cancels the press on which it started. With a mouse, it would end in a click. */
export function cancelClicksAfterDrags(): void {
  let origin = { x: 0, y: 0 };

  function cancelDistantClick(event: MouseEvent): void {
    const isFromKeyboard = event.detail === 0;
    const distance = Math.hypot(event.x - origin.x, event.y - origin.y);
    if (!isFromKeyboard && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', ({ x, y }) => (origin = { x, y }), { capture: true });
  window.addEventListener('click', cancelDistantClick, { capture: true });
}
