/** Runs in the page. Lists controls too small for a thumb, placeholders cut short, and whatever runs off the side. */
export function findLayoutFaults() {
  const CONTROLS =
    'button, input, textarea, select, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]';

  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));

  // A search field shortens its placeholder by the phone's text size, which a browser doesn't report.
  function cutsPlaceholder(element: Element) {
    if (!element.matches('input[placeholder]:not([role=searchbox])'))
      return false;
    const { font, paddingLeft, paddingRight } = getComputedStyle(element);
    const pen = Object.assign(new OffscreenCanvas(1, 1).getContext('2d'), {
      font,
    });
    const room =
      element.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return pen.measureText(element.getAttribute('placeholder')).width > room;
  }

  return [...document.querySelectorAll(`${CONTROLS}, [dir=auto]`)]
    .filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true]'),
    )
    .flatMap(element => {
      const { width, height, left, right } = element.getBoundingClientRect();
      const name = (element.ariaLabel ?? element.textContent).slice(0, 60);
      if (
        element.matches(CONTROLS) &&
        Math.round(Math.min(width, height)) < 44
      ) {
        return `"${name}" is only ${width} × ${height}`;
      }
      if (
        (left < -1 || right > innerWidth + 1) &&
        !scrollsSideways(element.parentElement)
      ) {
        return `"${name}" runs off the side`;
      }
      return cutsPlaceholder(element) ? `"${name}" cuts its placeholder` : [];
    });
}
